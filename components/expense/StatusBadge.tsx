import { Badge, type BadgeTone } from '@/components/Badge';
import { useTranslation } from '@/hooks/useTranslation';
import type { ExpenseStatus } from '@/lib/lifecycle';

const TONES: Record<Exclude<ExpenseStatus, 'active'>, BadgeTone> = {
  needsAmount: 'accentSoft',
  trial: 'accentSoft',
  paused: 'warning',
  ended: 'neutral',
  past: 'neutral',
};

export function StatusBadge({ status }: { status: ExpenseStatus }) {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return <Badge label={t(`expense.status.${status}`)} tone={TONES[status]} />;
}
