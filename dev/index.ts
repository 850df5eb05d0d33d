import '@expo/metro-runtime';
import './preview.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { PreviewLayout } from '@/dev/PreviewLayout';
import { SecondTabNotice } from '@/dev/SecondTabNotice';

const MIN_WIDE_LAYOUT_WIDTH = 900;
/** During a reload, the previous page holds the lock for a moment. */
const LOCK_TIMEOUT_MS = 2000;

/** Only one page can open the database. The lock is held until the page closes. */
function acquireDatabaseLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(
        'jeonnal-database',
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => {
          resolve(true);
          return new Promise(() => {});
        }
      )
      .catch(() => resolve(false));
  });
}

async function loadRootComponent(): Promise<ComponentType> {
  const isTopWindow = window.parent === window;
  if (isTopWindow && window.innerWidth >= MIN_WIDE_LAYOUT_WIDTH) return PreviewLayout;
  if (!(await acquireDatabaseLock())) return SecondTabNotice;

  // Skia must be loaded before any chart module is evaluated.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  return (await import('@/dev/PreviewApp')).PreviewApp;
}

loadRootComponent().then(registerRootComponent);
