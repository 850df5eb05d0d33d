import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Wallet from 'lucide-react-native/icons/wallet';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { NumberSheet } from '@/components/sheet/NumberSheet';
import { parseBudget, parseRate } from '@/features/settings/settingParsers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateSettings } from '@/hooks/useWrite';
import { CURRENCY_SYMBOLS, formatKrw, groupThousands } from '@/lib/money';
import type { GroupType } from '@/navigation/routes';
import { useHousehold, useSetting } from '@/store/householdContext';
import { setBudgetSheetOpen, useViewStore } from '@/store/viewStore';

function BudgetRow() {
  const { t } = useTranslation();
  const budgetKrw = useSetting('monthlyBudgetKrw');
  const updateSettings = useUpdateSettings();
  const isSheetOpen = useViewStore(({ isBudgetSheetOpen }) => isBudgetSheetOpen);
  return (
    <>
      <LinkRow
        icon={Wallet}
        label={t('settings.budget')}
        value={budgetKrw === null ? t('settings.notSet') : formatKrw(budgetKrw)}
        onPress={() => setBudgetSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet<number | null>
          autoFocus
          title={t('settings.budget')}
          description={t('settings.budgetHint')}
          inputLabel={t('settings.budget')}
          symbol={CURRENCY_SYMBOLS.KRW}
          initialText={groupThousands(String(budgetKrw ?? ''))}
          allowsDecimals={false}
          parseText={(text) => parseBudget(text, t)}
          onSave={(monthlyBudgetKrw) => updateSettings({ monthlyBudgetKrw })}
          onClose={() => setBudgetSheetOpen(false)}
        />
      )}
    </>
  );
}

function RateRow() {
  const { t } = useTranslation();
  const rateText = groupThousands(String(useSetting('usdKrwRate')));
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();
  return (
    <>
      <LinkRow
        icon={ArrowLeftRight}
        label={t('settings.rate')}
        value={rateText}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <NumberSheet<number>
          autoFocus
          allowsDecimals
          title={t('settings.rate')}
          description={t('settings.rateHint')}
          inputLabel={t('settings.rate')}
          symbol="$1 = ₩"
          initialText={rateText}
          parseText={(text) => parseRate(text, t)}
          onSave={(usdKrwRate) => updateSettings({ usdKrwRate })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function GroupsRow({ groupType }: { groupType: GroupType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groupCount = useHousehold((household) => household[groupType].length);
  return (
    <LinkRow
      icon={groupType === 'categories' ? LayoutGrid : CreditCard}
      label={t(`groups.${groupType}.title`)}
      value={String(groupCount)}
      onPress={() => navigation.navigate('Groups', { groupType })}
    />
  );
}

export function MoneySettings() {
  return (
    <RowGroup>
      <BudgetRow />
      <RateRow />
      <GroupsRow groupType="categories" />
      <GroupsRow groupType="paymentMethods" />
    </RowGroup>
  );
}
