import { Button } from '@/components/button/Button';
import type { ButtonTone } from '@/components/button/tones';
import { useCloseSheet } from '@/components/sheet/sheetContext';
import { type SheetAction, useSheetAction } from '@/components/sheet/useSheetAction';

interface SheetButtonProps {
  label: string;
  tone?: ButtonTone;
  disabled?: boolean;
  action: SheetAction;
}

/** A button that runs `action` and then closes its sheet. */
export function SheetButton({ action, ...buttonProps }: SheetButtonProps) {
  return <Button {...buttonProps} onPress={useSheetAction(action)} />;
}

export function SheetCloseButton(props: Pick<SheetButtonProps, 'label' | 'tone'>) {
  return <Button {...props} onPress={useCloseSheet()} />;
}
