import { StyleSheet, View } from 'react-native';
import { FittedText } from '@/components/FittedText';
import { Card } from '@/components/layout/Card';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useCardInnerWidth } from '@/hooks/useContentWidth';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGroups } from '@/hooks/useGroups';
import { useMonthSummary } from '@/hooks/useMonthSummary';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import { formatKrw } from '@/lib/money';
import { joinLabels } from '@/lib/text';
import { type GroupTotal, sumPayments } from '@/lib/totals';

function CategoryBar({ totals }: { totals: GroupTotal<string>[] }) {
  const { getCategory } = useGroups();
  const label = joinLabels(
    ...totals.map(
      ({ key, totalKrw }) => `${getCategory(key).label} ${formatKrw(totalKrw)}`
    )
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {totals.map(({ key, totalKrw }) => (
        <View
          key={key}
          style={[
            styles.segment,
            { flexGrow: totalKrw, backgroundColor: getCategory(key).color },
          ]}
        />
      ))}
    </View>
  );
}

export function MonthTotalCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormat();
  const innerWidth = useCardInnerWidth();
  const { payments, totalKrw, categoryTotals } = useMonthSummary(getMonth(today));
  const remainingKrw = sumPayments(payments.filter(({ date }) => date >= today));

  return (
    <Card flexGrow={1} justifyContent="space-between" gap={10}>
      <View style={styles.heading}>
        <Text color="muted">{formatDate(today, 'monthYear')}</Text>
        <FittedText testID="month-total" fontSize={36} maxWidth={innerWidth}>
          {formatKrw(totalKrw)}
        </FittedText>
      </View>
      {payments.length > 0 && (
        <>
          <CategoryBar totals={categoryTotals} />
          <SplitRow>
            <Text variant="caption">
              {t('common.paymentCount', { count: payments.length })}
            </Text>
            <Text variant="caption" flexShrink={1}>
              {t('dashboard.stillToCome', { amount: formatKrw(remainingKrw) })}
            </Text>
          </SplitRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  bar: { flexDirection: 'row', gap: 3, overflow: 'hidden' },
  segment: { height: 8, minWidth: 4, borderRadius: 4 },
});
