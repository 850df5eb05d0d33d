import { createContext, use } from 'react';

/** Holds the function that closes the enclosing sheet. */
export const SheetContext = createContext<(() => void) | null>(null);

export function useCloseSheet(): () => void {
  const closeSheet = use(SheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires an enclosing Sheet');
  return closeSheet;
}
