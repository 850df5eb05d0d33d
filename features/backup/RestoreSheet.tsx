import { View } from '@tamagui/core';
import { useState } from 'react';
import { Row } from '@/components/list/Row';
import { RowValue } from '@/components/list/RowValue';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { Backup } from '@/features/backup/backupFormat';
import { useReplaceHousehold } from '@/features/backup/useReplaceHousehold';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { toIsoDate } from '@/lib/dates';

export function RestoreSheet({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const replaceHousehold = useReplaceHousehold();
  const [isRestoring, setIsRestoring] = useState(false);
  const { exportedAt, household } = backup;
  const contents = [
    {
      label: t('backup.madeOn'),
      value: formatDate(toIsoDate(new Date(exportedAt)), 'fullDate'),
    },
    { label: t('tabs.Expenses'), value: household.expenses.length },
    { label: t('groups.categories.title'), value: household.categories.length },
    { label: t('groups.paymentMethods.title'), value: household.paymentMethods.length },
  ];

  function restoreBackup() {
    setIsRestoring(true);
    return replaceHousehold(household, t('backup.restored')).finally(() =>
      setIsRestoring(false)
    );
  }

  return (
    <ConfirmSheet
      title={t('backup.restoreTitle')}
      description={t('backup.restoreMessage')}
      confirmLabel={t(isRestoring ? 'backup.restoring' : 'backup.restoreConfirm')}
      onConfirm={restoreBackup}
      onClose={onClose}
    >
      <View>
        {contents.map(({ label, value }) => (
          <Row key={label} label={label}>
            <RowValue value={String(value)} />
          </Row>
        ))}
      </View>
    </ConfirmSheet>
  );
}
