import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Settings } from '@/features/settings/Settings';
import { useTranslation } from '@/hooks/useTranslation';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <Settings />
    </Screen>
  );
}
