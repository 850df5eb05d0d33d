import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useToday';
import { createDateFormat, type DateFormat } from '@/lib/dateFormat';

export function useDateFormat(): DateFormat {
  const { i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  const today = useToday();
  return useMemo(() => createDateFormat(language, today), [language, today]);
}
