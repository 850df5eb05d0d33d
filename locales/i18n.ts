import { createInstance, type i18n } from 'i18next';
import type { Language, LanguageSetting } from '@/lib/model';
import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language, translation: typeof en): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that the active language is derived, never mutated. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  en: createI18n('en', en),
  ko: createI18n('ko', ko),
};

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLocales: readonly { languageCode: string | null }[]
): Language {
  if (setting !== 'system') return setting;
  const languageCodes = deviceLocales.map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'ko' || code === 'en') ?? 'en';
}
