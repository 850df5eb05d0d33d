import type { TFunction } from 'i18next';
import { BUILT_IN_CATEGORIES } from '@/data/categories';
import { GROUP_COLORS } from '@/data/groupColors';
import type { ExpenseGroup } from '@/lib/model';

/** Translates the name of a built-in category, unless the user has renamed it. */
export function getGroupLabel(category: ExpenseGroup, t: TFunction): string {
  const builtIn = BUILT_IN_CATEGORIES.find(({ id }) => id === category.id);
  return builtIn?.name === category.name
    ? t(`common.categories.${builtIn.id}`)
    : category.name;
}

/** Returns the offered colour that `groups` use least, or the one `offset` ranks later. */
export function pickGroupColor(groups: readonly ExpenseGroup[], offset = 0): string {
  const rankedColors = GROUP_COLORS.map(({ hex }) => ({
    hex,
    useCount: groups.filter(({ color }) => color === hex).length,
  })).sort((first, second) => first.useCount - second.useCount);
  return (rankedColors[offset % rankedColors.length] ?? GROUP_COLORS[0]).hex;
}
