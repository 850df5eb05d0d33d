import { TextInput } from 'react-native';
import { App } from '@/app/App';
import { createExpoRepository } from '@/database/expoRepository';
import { SystemOverlay } from '@/dev/SystemOverlay';
import {
  scheduler,
  setClock,
  setPermission,
  startSimulatedPhone,
  useSystemOverlay,
} from '@/dev/simulatedPhone';
import type { Household } from '@/lib/model';
import type { Services } from '@/services/servicesContext';
import { browserFileService } from '@/test/fakes/browserFileService';
import { createBrowserSystemService } from '@/test/fakes/browserSystemService';

const services: Services = {
  repository: createExpoRepository(),
  scheduler,
  files: browserFileService,
  system: createBrowserSystemService(async () =>
    useSystemOverlay.setState({ isSettingsOpen: true })
  ),
  // BottomSheetTextInput throws in a browser.
  SheetTextInput: TextInput,
};

const controls = {
  setClock,
  setPermission,
  getTime: () => Date.now(),

  /** The app shows `household` after the next reload. */
  async storeHousehold(household: Household) {
    await services.repository.replaceHousehold(household);
    await scheduler.requestPermission();
  },
};

// The control panel and the browser tests use these.
declare global {
  var devScheduler: typeof scheduler;
  var devControls: typeof controls;
}
globalThis.devScheduler = scheduler;
globalThis.devControls = controls;

startSimulatedPhone();

export function PreviewApp() {
  return (
    <>
      <App services={services} />
      <SystemOverlay />
    </>
  );
}
