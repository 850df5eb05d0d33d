import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { PillButton } from '@/components/button/PillButton';
import { OptionList } from '@/components/sheet/OptionList';
import { Sheet } from '@/components/sheet/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { joinLabels } from '@/lib/text';
import { SORT_ORDERS, setSortOrder, useViewStore } from '@/store/viewStore';

/** Reads the order itself, so that a choice does not render the whole sheet again. */
function SortOptions() {
  const { t } = useTranslation();
  const sortOrder = useViewStore((state) => state.sortOrder);
  return (
    <OptionList
      title={t('expenses.sortBy')}
      options={SORT_ORDERS.map((value) => ({
        value,
        label: t(`expenses.sort.${value}`),
      }))}
      value={sortOrder}
      onSelect={setSortOrder}
    />
  );
}

export function SortButton() {
  const { t } = useTranslation();
  const sortOrder = useViewStore((state) => state.sortOrder);
  const sheet = useDisclosure();
  const label = t(`expenses.sortShort.${sortOrder}`);
  return (
    <>
      <PillButton
        leadingIcon={ArrowUpDown}
        label={label}
        aria-label={joinLabels(label, t('expenses.sortBy'))}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('expenses.sortBy')} onClose={sheet.close}>
          <SortOptions />
        </Sheet>
      )}
    </>
  );
}
