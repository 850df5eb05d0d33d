import { useRef } from 'react';
import { useCloseSheet } from '@/components/sheet/sheetContext';

/** A handler that keeps its sheet open by returning or resolving to `false`. */
export type SheetAction<Args extends unknown[] = []> = (...args: Args) => unknown;

/**
 * Wraps `action` so that the sheet closes once it succeeds. Further calls are ignored
 * while it runs and during the closing animation.
 */
export function useSheetAction<Args extends unknown[]>(action: SheetAction<Args>) {
  const closeSheet = useCloseSheet();
  const isLockedRef = useRef(false);

  return async (...args: Args): Promise<void> => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const hasFailed = (await action(...args)) === false;
    if (hasFailed) isLockedRef.current = false;
    else closeSheet();
  };
}
