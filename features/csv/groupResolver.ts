import { getGroupLabel, pickGroupColor } from '@/lib/groups';
import type { ExpenseGroup } from '@/lib/model';
import { toNameKey } from '@/lib/text';
import { I18N_INSTANCES } from '@/locales/i18n';

/** Common spellings of the built-in categories, besides their labels. */
const CATEGORY_SYNONYMS = new Map([
  ['subscriptions', ['구독료', '구독비', '구독 서비스', 'subscription']],
  ['housing', ['주거비']],
  ['telecom', ['통신비', '통신료']],
  ['insurance', ['보험료']],
  ['other', ['no category', '미분류']],
]);

function listGroupNames(group: ExpenseGroup): string[] {
  const labels = Object.values(I18N_INSTANCES).map(({ t }) => getGroupLabel(group, t));
  return [...labels, ...(CATEGORY_SYNONYMS.get(group.id) ?? [])];
}

/** Maps names to the ids of `existingGroups`, and creates a group for an unknown name. */
export function createGroupResolver(
  existingGroups: readonly ExpenseGroup[],
  createId: () => string
) {
  const createdGroups: ExpenseGroup[] = [];
  const idsByNameKey = new Map(
    existingGroups.flatMap((group) =>
      listGroupNames(group).map((name) => [toNameKey(name), group.id])
    )
  );

  function resolveGroupId(name: string): string | null {
    if (name === '') return null;
    const knownId = idsByNameKey.get(toNameKey(name));
    if (knownId) return knownId;

    const group = {
      id: createId(),
      name,
      color: pickGroupColor(existingGroups, createdGroups.length),
    };
    createdGroups.push(group);
    idsByNameKey.set(toNameKey(name), group.id);
    return group.id;
  }

  return { createdGroups, resolveGroupId };
}
