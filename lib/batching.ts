const BATCH_SIZE = 1000;

export type ProgressListener = (fraction: number) => void;

/** Maps `items` in batches and yields between them, so that the UI can draw progress. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  onProgress?: ProgressListener
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / items.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    results.push(transform(item, index));
  }
  return results;
}
