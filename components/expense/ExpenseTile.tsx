import { Tile } from '@/components/expense/Tile';
import { findPreset, type Mark } from '@/data/presetCatalog';
import { useCategoryColors } from '@/hooks/useGroups';
import type { Expense } from '@/lib/model';

const CATEGORY_ICON_NAMES = new Map([
  ['subscriptions', 'repeat'],
  ['housing', 'house'],
  ['telecom', 'smartphone'],
  ['insurance', 'shield-plus'],
  ['other', 'receipt-text'],
]);

export function ExpenseTile({ expense, size = 40 }: { expense: Expense; size?: number }) {
  const getCategoryColor = useCategoryColors();
  const mark: Mark = findPreset(expense.presetKey)?.mark ?? {
    type: 'icon',
    value: CATEGORY_ICON_NAMES.get(expense.categoryId) ?? 'tag',
    color: getCategoryColor(expense.categoryId),
  };
  return <Tile {...mark} size={size} />;
}
