import { useEffect, useRef, useState } from 'react';
import { ControlPanel, type PhoneSnapshot } from '@/dev/ControlPanel';

const POLL_INTERVAL_MS = 300;

/** The app in a phone-sized frame beside its controls. An iframe gives it its own window. */
export function PreviewLayout() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [snapshot, setSnapshot] = useState<PhoneSnapshot | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const phone = frameRef.current?.contentWindow?.window;
      if (phone) globalThis.devScheduler = phone.devScheduler;
      setSnapshot(
        phone?.devControls ? { phone, time: phone.devControls.getTime() } : null
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="preview-layout">
      <iframe ref={frameRef} title="Jeonnal" src={location.pathname} />
      <aside className="panel">
        <h1>Jeonnal preview</h1>
        <p>The app runs on its real database. Notifications are simulated.</p>
        {snapshot && <ControlPanel {...snapshot} />}
      </aside>
    </div>
  );
}
