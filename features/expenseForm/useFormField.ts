import { useController } from 'react-hook-form';
import type { FormError, FormValues } from '@/features/expenseForm/formSchema';
import { useTranslation } from '@/hooks/useTranslation';

/** Subscribes to one field of the enclosing form. */
export function useFormField<Name extends keyof FormValues>(
  name: Name,
  /** A field that is validated again when this one changes. */
  dependentField?: keyof FormValues
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<FormValues, Name>({
    name,
    rules: { deps: dependentField },
  });
  const errorKey = fieldState.error?.message as FormError | undefined;
  return {
    value: field.value,
    setValue: (value: FormValues[Name]): void => {
      field.onChange(value);
    },
    error: errorKey && t(`errors.${errorKey}`),
  };
}
