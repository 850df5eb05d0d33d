import { useMemo } from 'react';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { createDateFormat, type DateFormat } from '@/lib/dateFormat';

export function useDateFormat(): DateFormat {
  const { language } = useTranslation();
  const today = useToday();
  return useMemo(() => createDateFormat(language, today), [language, today]);
}
