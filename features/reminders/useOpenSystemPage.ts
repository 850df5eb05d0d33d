import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';
import { useServices } from '@/services/servicesContext';
import type { SystemService } from '@/services/system/systemService';

type OpenMethod = Exclude<keyof SystemService, 'setNativeTheme'>;

export function useOpenSystemPage() {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();

  // Some Android vendors omit settings pages.
  return (method: OpenMethod) =>
    system[method]().catch((error) => {
      logError(method, error);
      showToast(t('reminders.settingsUnavailable'), { type: 'error' });
    });
}
