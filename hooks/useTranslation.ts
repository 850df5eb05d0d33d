import { createContext, use } from 'react';
import type { Language } from '@/lib/model';
import { I18N_INSTANCES } from '@/locales/i18n';

export const LanguageContext = createContext<Language>('en');

export function useTranslation() {
  const language = use(LanguageContext);
  return { language, t: I18N_INSTANCES[language].t };
}
