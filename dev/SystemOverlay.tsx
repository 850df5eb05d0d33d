import { scheduler, setPermission, useSystemOverlay } from '@/dev/simulatedPhone';
import type {
  PendingNotification,
  PermissionStatus,
} from '@/services/reminders/reminderScheduler';

const MAX_BANNER_COUNT = 3;

function clearBanners() {
  useSystemOverlay.setState({ banners: [] });
}

function tapBanner(notification: PendingNotification) {
  clearBanners();
  scheduler.tapNotification(notification);
}

function closeSettings(permission: PermissionStatus) {
  useSystemOverlay.setState({ isSettingsOpen: false });
  setPermission(permission);
}

export function SystemOverlay() {
  const { banners, isSettingsOpen } = useSystemOverlay();
  return (
    <div className="system-overlay">
      {banners.slice(-MAX_BANNER_COUNT).map((banner) => (
        <div key={`${banner.id}:${banner.fireAt}`} className="banner">
          <button
            type="button"
            className="banner-content"
            onClick={() => tapBanner(banner)}
          >
            <strong>{banner.title}</strong>
            <span>{banner.body}</span>
          </button>
          <button type="button" aria-label="Dismiss notifications" onClick={clearBanners}>
            ×
          </button>
        </div>
      ))}
      {isSettingsOpen && (
        <div className="banner">
          <span className="banner-content">
            <strong>System settings</strong>
            <span>Notifications for Jeonnal</span>
          </span>
          <button type="button" onClick={() => closeSettings('denied')}>
            Deny
          </button>
          <button type="button" onClick={() => closeSettings('granted')}>
            Allow
          </button>
        </div>
      )}
    </div>
  );
}
