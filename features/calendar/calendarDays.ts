import type { IsoDate } from '@/lib/model';
import type { Payment } from '@/lib/payments';

export function groupPaymentsByDate(
  payments: readonly Payment[]
): Map<IsoDate, Payment[]> {
  const paymentsByDate = new Map<IsoDate, Payment[]>();
  for (const payment of payments) {
    const dayPayments = paymentsByDate.get(payment.date);
    if (dayPayments) dayPayments.push(payment);
    else paymentsByDate.set(payment.date, [payment]);
  }
  return paymentsByDate;
}
