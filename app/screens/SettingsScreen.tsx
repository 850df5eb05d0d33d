import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Settings } from '@/features/settings/Settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <Settings />
    </Screen>
  );
}
