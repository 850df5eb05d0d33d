/** Returns the parts of two lists that lie between their common prefix and suffix. */
export function diffLists<Item>(previous: readonly Item[], current: readonly Item[]) {
  let start = 0;
  let previousEnd = previous.length;
  let currentEnd = current.length;
  while (
    start < Math.min(previousEnd, currentEnd) &&
    previous[start] === current[start]
  ) {
    start++;
  }
  while (
    start < Math.min(previousEnd, currentEnd) &&
    previous[previousEnd - 1] === current[currentEnd - 1]
  ) {
    previousEnd--;
    currentEnd--;
  }
  return {
    removed: previous.slice(start, previousEnd),
    added: current.slice(start, currentEnd),
  };
}
