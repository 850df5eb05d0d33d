import { XStack } from '@tamagui/stacks';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFittedFontSize } from '@/components/FittedText';
import { FieldError } from '@/components/form/FieldError';
import { Input } from '@/components/form/Input';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useAmountInput } from '@/components/form/useAmountInput';
import { FOCUS_RING_WIDTH, useFocusRing } from '@/components/form/useFocusRing';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { FormValues } from '@/features/expenseForm/formSchema';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useCardInnerWidth } from '@/hooks/useContentWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { detectCurrency, parseAmount } from '@/lib/amountParser';
import { CURRENCIES, type Currency } from '@/lib/model';
import { CURRENCY_SYMBOLS, formatKrwEstimate } from '@/lib/money';
import { useSetting } from '@/store/householdContext';
import { FONT_FAMILIES } from '@/theme/fonts';
import { GUTTER } from '@/theme/metrics';

const CURRENCY_CONTROL_WIDTH = 124;

export function AmountCard({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const usdKrwRate = useSetting('usdKrwRate');
  const amountField = useFormField('amountText');
  const { value: currency, setValue: setCurrency } = useFormField('currency');
  const { trigger } = useFormContext<FormValues>();
  const focusRing = useFocusRing(Boolean(amountField.error));
  const inputProps = useAmountInput(
    amountField.value,
    amountField.setValue,
    currency === 'USD'
  );

  const symbol = detectCurrency(amountField.value) ? '' : CURRENCY_SYMBOLS[currency];
  const inputWidth = useCardInnerWidth() - CURRENCY_CONTROL_WIDTH;
  const fontSize = useFittedFontSize(symbol + amountField.value, 32, inputWidth);
  const parsed = parseAmount(amountField.value, currency);

  function selectCurrency(selectedCurrency: Currency) {
    setCurrency(selectedCurrency);
    if (amountField.value !== '') trigger('amountText');
  }

  return (
    <Card
      paddingVertical={10}
      paddingHorizontal={GUTTER - FOCUS_RING_WIDTH}
      {...focusRing.frameProps}
    >
      <XStack alignItems="center">
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="section"
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {symbol}
        </Text>
        <Input
          {...inputProps}
          {...focusRing.inputProps}
          label={t('fields.amount')}
          placeholder="0"
          autoFocus={autoFocus}
          allowFontScaling={false}
          style={[styles.input, { fontSize }]}
        />
        <SegmentedControl
          isCompact
          label={t('fields.currency')}
          segments={CURRENCIES.map((value) => ({
            value,
            label: t(`expense.currency.${value}`),
          }))}
          value={currency}
          onChange={selectCurrency}
        />
      </XStack>
      {currency === 'USD' && parsed.ok && (
        <Text color="muted">
          {formatKrwEstimate({ amount: parsed.amount, currency }, usdKrwRate)}
        </Text>
      )}
      <FieldError message={amountField.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 52, fontFamily: FONT_FAMILIES.bold },
});
