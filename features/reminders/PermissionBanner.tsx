import BellOff from 'lucide-react-native/icons/bell-off';
import { Notice } from '@/components/feedback/Notice';
import { useOpenSystemPage } from '@/features/reminders/useOpenSystemPage';
import { useTranslation } from '@/hooks/useTranslation';

export function PermissionBanner() {
  const { t } = useTranslation();
  const openSystemPage = useOpenSystemPage();
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('reminders.blockedTitle')}
      message={t('reminders.blockedMessage')}
      action={{
        label: t('reminders.openSettings'),
        onPress: () => openSystemPage('openAppSettings'),
      }}
    />
  );
}
