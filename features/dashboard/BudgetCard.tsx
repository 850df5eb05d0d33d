import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import Wallet from 'lucide-react-native/icons/wallet';
import { Touchable } from '@/components/button/Touchable';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { SplitRow } from '@/components/layout/SplitRow';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { useMonthSummary } from '@/hooks/useMonthSummary';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import { formatKrw } from '@/lib/money';
import { joinLabels } from '@/lib/text';
import { useSetting } from '@/store/householdContext';
import { setBudgetSheetOpen } from '@/store/viewStore';

export function BudgetCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const spentKrw = useMonthSummary(getMonth(useToday())).totalKrw;
  const budgetKrw = useSetting('monthlyBudgetKrw');

  function openBudget() {
    setBudgetSheetOpen(true);
    navigation.navigate('Tabs', { screen: 'Settings' });
  }

  if (budgetKrw === null) {
    return (
      <RowGroup>
        <LinkRow icon={Wallet} label={t('dashboard.setBudget')} onPress={openBudget} />
      </RowGroup>
    );
  }

  const isOverBudget = spentKrw > budgetKrw;
  const statusColor = isOverBudget ? 'danger' : 'good';
  const remainingText = formatKrw(budgetKrw - spentKrw);
  const spentText = t('dashboard.spent', { amount: formatKrw(spentKrw) });
  const budgetText = `${t('dashboard.budget')} ${formatKrw(budgetKrw)}`;
  const label = joinLabels(
    t('dashboard.budget'),
    `${t('dashboard.remaining')} ${remainingText}`,
    spentText,
    budgetText
  );

  return (
    <Touchable label={label} onPress={openBudget}>
      <Card gap={10} backgroundColor={isOverBudget ? 'dangerSoft' : 'surface'}>
        <SplitRow>
          <XStack alignItems="center" gap={8}>
            <Icon icon={Wallet} color={isOverBudget ? 'danger' : 'muted'} size={18} />
            <Text variant="bodyStrong">{t('dashboard.budget')}</Text>
          </XStack>
          <XStack alignItems="center" flexWrap="wrap" flexShrink={1} columnGap={5}>
            <Text variant="caption">{t('dashboard.remaining')}</Text>
            <Text
              variant="bodyStrong"
              color={statusColor}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {remainingText}
            </Text>
          </XStack>
        </SplitRow>
        <ProgressBar
          label={spentText}
          fraction={spentKrw / budgetKrw}
          color={colors[statusColor]}
        />
        <SplitRow>
          <Text variant="caption" flexShrink={1}>
            {spentText}
          </Text>
          <Text variant="caption" flexShrink={1}>
            {budgetText}
          </Text>
        </SplitRow>
      </Card>
    </Touchable>
  );
}
