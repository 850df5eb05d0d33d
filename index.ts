import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createExpoRepository } from '@/database/expoRepository';
import { expoFileService } from '@/services/files/expoFileService';
import { createExpoReminderScheduler } from '@/services/reminders/expoReminderScheduler';
import type { Services } from '@/services/servicesContext';
import { expoSystemService } from '@/services/system/expoSystemService';

// The splash stays until the stored theme is known.
preventAutoHideAsync();

const services: Services = {
  repository: createExpoRepository(),
  scheduler: createExpoReminderScheduler(),
  files: expoFileService,
  system: expoSystemService,
  SheetTextInput: BottomSheetTextInput,
};

registerRootComponent(() => createElement(App, { services }));
