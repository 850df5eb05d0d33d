import type { ReactNode } from 'react';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { SheetButton, SheetCloseButton } from '@/components/sheet/SheetButton';
import type { SheetAction } from '@/components/sheet/useSheetAction';
import { useTranslation } from '@/hooks/useTranslation';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: SheetAction;
  /** Rendered above the buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      {props.children}
      <SheetButton tone="danger" label={props.confirmLabel} action={props.onConfirm} />
      <SheetCloseButton
        tone="secondary"
        label={props.cancelLabel ?? t('common.cancel')}
      />
    </Sheet>
  );
}
