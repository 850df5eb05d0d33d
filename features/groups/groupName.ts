import { findNameError, type TextError, toNameKey } from '@/lib/text';

/** `otherGroups` excludes the group that is being renamed. */
export function findGroupNameError(
  name: string,
  otherGroups: readonly { name: string; label: string }[]
): TextError | 'nameDuplicate' | null {
  const usedKeys = otherGroups
    .flatMap((group) => [group.name, group.label])
    .map(toNameKey);
  return usedKeys.includes(toNameKey(name)) ? 'nameDuplicate' : findNameError(name);
}
