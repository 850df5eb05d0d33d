import { Tile } from '@/components/expense/Tile';
import { CATEGORY_ICON_NAMES, CUSTOM_CATEGORY_ICON_NAME } from '@/data/categories';
import { findPreset, type Mark } from '@/data/presetCatalog';
import { useCategoryColors } from '@/hooks/useGroups';
import type { Expense } from '@/lib/model';

interface ExpenseTileProps {
  expense: Expense;
  size?: number;
  isDimmed?: boolean;
}

export function ExpenseTile({ expense, size = 40, isDimmed }: ExpenseTileProps) {
  const getCategoryColor = useCategoryColors();
  const mark: Mark = findPreset(expense.presetKey)?.mark ?? {
    type: 'icon',
    value: CATEGORY_ICON_NAMES.get(expense.categoryId) ?? CUSTOM_CATEGORY_ICON_NAME,
    color: getCategoryColor(expense.categoryId),
  };
  return <Tile {...mark} size={size} isDimmed={isDimmed} />;
}
