import { View } from '@tamagui/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { ExpenseSummary } from '@/components/expense/ExpenseSummary';
import { MoneyText } from '@/components/expense/MoneyText';
import { ScreenList } from '@/components/layout/ScreenList';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListCell } from '@/components/list/ListCell';
import { Row } from '@/components/list/Row';
import { Text } from '@/components/Text';
import { ImportOptions } from '@/features/csv/ImportOptions';
import type { RowOutcome } from '@/features/csv/importPlan';
import type { ImportPreviewState } from '@/features/csv/useImportPreview';
import { useScheduleText } from '@/hooks/useScheduleText';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';

/** Skipped rows come first, because they are the ones that need attention. */
const SECTION_ORDER = ['skipped', 'added', 'duplicate'] as const;
const MAX_QUOTED_LENGTH = 60;

type ListItem =
  | { type: 'section'; section: RowOutcome['type']; count: number }
  | { type: 'row'; outcome: RowOutcome; isFirst: boolean; isLast: boolean };

function buildListItems(outcomes: readonly RowOutcome[]): ListItem[] {
  return SECTION_ORDER.flatMap((section): ListItem[] => {
    const sectionOutcomes = outcomes.filter(({ type }) => type === section);
    const count = sectionOutcomes.length;
    const rows = sectionOutcomes.map(
      (outcome, index): ListItem => ({
        type: 'row',
        outcome,
        isFirst: index === 0,
        isLast: index === count - 1,
      })
    );
    return count === 0 ? [] : [{ type: 'section', section, count }, ...rows];
  });
}

function ExpensePreviewRow({ expense }: { expense: Expense }) {
  const { amount, currency } = expense;
  const scheduleText = useScheduleText(expense);
  return (
    <ExpenseSummary
      expense={expense}
      details={
        <Text variant="caption" flexShrink={1}>
          {scheduleText}
        </Text>
      }
    >
      {amount !== null && <MoneyText money={{ amount, currency }} />}
    </ExpenseSummary>
  );
}

function OutcomeRow({ outcome }: { outcome: RowOutcome }) {
  const { t } = useTranslation();
  if (outcome.type !== 'skipped') return <ExpensePreviewRow expense={outcome.expense} />;

  const { lineNumber, name, messageKey, cell } = outcome;
  const label = [t('csv.line', { lineNumber }), name.slice(0, MAX_QUOTED_LENGTH)]
    .filter(Boolean)
    .join(' · ');
  const quotedCell = cell && `“${cell.slice(0, MAX_QUOTED_LENGTH)}”: `;
  return (
    <Row icon={CircleAlert} label={label} description={`${quotedCell}${t(messageKey)}`} />
  );
}

export function ImportPreview({ preview }: { preview: ImportPreviewState }) {
  const { t } = useTranslation();
  const items = useMemo(
    () => buildListItems(preview.plan?.outcomes ?? []),
    [preview.plan]
  );

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'section') {
      return (
        <View paddingTop={12} paddingBottom={8}>
          <SectionHeader
            title={t(`csv.sections.${item.section}`)}
            detail={t('csv.rowCount', { count: item.count })}
          />
        </View>
      );
    }
    return (
      <ListCell isFirst={item.isFirst} isLast={item.isLast}>
        <OutcomeRow outcome={item.outcome} />
      </ListCell>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) =>
        item.type === 'section' ? item.section : String(item.outcome.lineNumber)
      }
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={<ImportOptions preview={preview} />}
    />
  );
}
