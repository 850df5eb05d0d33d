/** Matches an accessible name that is `label`, alone or followed by details. */
export function matchLabel(label: string): RegExp {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}
