import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { SelectRow } from '@/components/form/SelectRow';
import { useFormField } from '@/features/expenseForm/useFormField';
import { NewMethodField } from '@/features/groups/NewMethodField';
import { toGroupOption, useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';

export function CategoryRow() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('categoryId');
  const options = useGroups().listGroups('categories').map(toGroupOption);
  return (
    <SelectRow
      icon={LayoutGrid}
      label={t('fields.category')}
      options={options}
      value={value}
      onSelect={setValue}
    />
  );
}

export function PaymentMethodRow() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('paymentMethodId');
  const methodOptions = useGroups().listGroups('paymentMethods').map(toGroupOption);
  return (
    <SelectRow
      icon={CreditCard}
      label={t('fields.paymentMethod')}
      options={[{ value: null, label: t('common.none') }, ...methodOptions]}
      value={value}
      onSelect={setValue}
    >
      <NewMethodField onCreate={setValue} />
    </SelectRow>
  );
}
