import { create } from 'zustand';

/** The file on the preview screen. Route params must be small and serializable. */
export const usePickedCsv = create<{ name: string; bytes: Uint8Array }>(() => ({
  name: '',
  bytes: new Uint8Array(),
}));

export function releasePickedCsv(): void {
  usePickedCsv.setState(usePickedCsv.getInitialState());
}
