import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { LicenseList } from '@/features/settings/LicenseList';
import { useTranslation } from '@/hooks/useTranslation';

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.licenses')} />
      <LicenseList />
    </Screen>
  );
}
