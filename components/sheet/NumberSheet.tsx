import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button/Button';
import { TextField } from '@/components/form/TextField';
import { useAmountInput } from '@/components/form/useAmountInput';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { type SheetAction, useSheetAction } from '@/components/sheet/useSheetAction';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';

interface NumberSheetProps<Value> extends SheetProps {
  inputLabel: string;
  symbol: string;
  initialText: string;
  allowsDecimals: boolean;
  autoFocus: boolean;
  parseText: (text: string) => { value: Value } | { error: string };
  onSave: SheetAction<[Value]>;
  /** Rendered below the Save button. */
  children?: ReactNode;
}

function NumberForm<Value>(props: NumberSheetProps<Value>) {
  const { t } = useTranslation();
  const [text, setText] = useState(props.initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputProps = useAmountInput(text, setText, props.allowsDecimals);
  const result = props.parseText(text);

  const submitForm = useSheetAction(() => {
    setHasSubmitted(true);
    return 'value' in result && props.onSave(result.value);
  });

  return (
    <>
      <TextField
        {...inputProps}
        label={props.inputLabel}
        selectTextOnFocus
        autoFocus={props.autoFocus}
        leading={<Text variant="bodyStrong">{props.symbol}</Text>}
        error={hasSubmitted && 'error' in result ? result.error : null}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}

export function NumberSheet<Value>(props: NumberSheetProps<Value>) {
  return (
    <Sheet {...props}>
      <NumberForm {...props} />
      {props.children}
    </Sheet>
  );
}
