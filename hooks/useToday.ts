import type { IsoDate } from '@/lib/model';
import { useClockStore } from '@/store/clockStore';

export function useToday(): IsoDate {
  return useClockStore(({ today }) => today);
}
