import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { SplitRow } from '@/components/layout/SplitRow';
import { CardList } from '@/components/list/CardList';
import { Text } from '@/components/Text';
import { DeleteExpenseSheet } from '@/features/expenses/DeleteExpenseSheet';
import { ExpenseRow } from '@/features/expenses/ExpenseRow';
import { FilterChips } from '@/features/expenses/FilterChips';
import type { ExpenseListEntry } from '@/features/expenses/listEntries';
import { useExpenseEntries } from '@/features/expenses/useExpenseEntries';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import { replaceFilters, updateFilters, useViewStore } from '@/store/viewStore';

function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('expenses.noMatchMessage')}
    >
      <Button
        tone="secondary"
        label={t('expenses.clearFilters')}
        onPress={() => replaceFilters({})}
      />
    </EmptyState>
  );
}

export function ExpenseList() {
  const { t } = useTranslation();
  const filters = useViewStore((state) => state.filters);
  const sortOrder = useViewStore((state) => state.sortOrder);
  const entries = useExpenseEntries(filters, sortOrder);
  const [expenseToDelete, setExpenseToDelete] = useState<Expense | null>(null);
  const renderRow = useCallback(
    (entry: ExpenseListEntry) => (
      <ExpenseRow entry={entry} onDelete={setExpenseToDelete} />
    ),
    []
  );

  const summary = (
    <SplitRow paddingHorizontal={4} paddingBottom={8}>
      <Text variant="caption">{t('common.expenseCount', { count: entries.length })}</Text>
      {filters.month !== null && (
        <Text variant="captionStrong" testID="filtered-total">
          {formatKrw(entries.reduce((total, { priceKrw }) => total + priceKrw, 0))}
        </Text>
      )}
    </SplitRow>
  );

  return (
    <>
      <SearchField
        label={t('expenses.search')}
        query={filters.query}
        onChange={(query) => updateFilters({ query })}
      />
      <FilterChips />
      <CardList
        items={entries}
        scrollResetKey={JSON.stringify([filters, sortOrder])}
        getKey={({ expense }) => expense.id}
        isFullWidth
        renderRow={renderRow}
        header={entries.length > 0 ? summary : <NoMatches />}
      />
      {expenseToDelete && (
        <DeleteExpenseSheet
          expense={expenseToDelete}
          onClose={() => setExpenseToDelete(null)}
        />
      )}
    </>
  );
}
