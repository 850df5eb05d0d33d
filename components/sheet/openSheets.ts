import { create } from 'zustand';

const useOpenSheets = create(() => ({ closeHandlers: [] as (() => void)[] }));

/** Records an open sheet by its close handler. Returns the cleanup. */
export function registerSheet(closeSheet: () => void): () => void {
  useOpenSheets.setState(({ closeHandlers }) => ({
    closeHandlers: [...closeHandlers, closeSheet],
  }));
  return () =>
    useOpenSheets.setState(({ closeHandlers }) => ({
      closeHandlers: closeHandlers.filter((handler) => handler !== closeSheet),
    }));
}

export function closeAllSheets(): void {
  for (const closeSheet of useOpenSheets.getState().closeHandlers) closeSheet();
}

/** True if a sheet is above the sheet of `closeSheet` or, without it, above the screens. */
export function useIsCoveredBySheet(closeSheet?: () => void): boolean {
  return useOpenSheets(
    ({ closeHandlers }) => closeHandlers.length > 0 && closeHandlers.at(-1) !== closeSheet
  );
}
