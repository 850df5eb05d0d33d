import { type ComponentType, createContext, use } from 'react';
import type { TextInputProps } from 'react-native';
import type { Repository } from '@/database/repository';
import type { FileService } from '@/services/files/fileService';
import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';
import type { SystemService } from '@/services/system/systemService';

/** The platform dependencies that the entry point injects. */
export interface Services {
  repository: Repository;
  scheduler: ReminderScheduler;
  files: FileService;
  system: SystemService;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
