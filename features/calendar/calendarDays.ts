import type { IsoDate } from '@/lib/model';
import { comparePayments, type Payment } from '@/lib/payments';

/** Each day's payments are sorted by descending amount. */
export function groupPaymentsByDate(
  payments: readonly Payment[]
): Map<IsoDate, Payment[]> {
  const paymentsByDate = new Map<IsoDate, Payment[]>();
  for (const payment of payments) {
    const dayPayments = paymentsByDate.get(payment.date);
    if (dayPayments) dayPayments.push(payment);
    else paymentsByDate.set(payment.date, [payment]);
  }
  for (const dayPayments of paymentsByDate.values()) dayPayments.sort(comparePayments);
  return paymentsByDate;
}
