import { useEffect } from 'react';

const PREFETCH_DELAY_MS = 150;

/** Runs `prefetch` after the current result has been drawn. It must be memoized. */
export function usePrefetch(prefetch: () => void): void {
  useEffect(() => {
    const timer = setTimeout(prefetch, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prefetch]);
}
