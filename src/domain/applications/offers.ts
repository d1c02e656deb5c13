import type { Application, Offer, Outcome, PayPeriod } from '../../types/application.types';
import { compareText, fold } from '../../utils/text';
import { getStatusRank } from './stages';

export const PAY_PERIOD_LABELS: Record<PayPeriod, string> = {
  year: 'a year',
  month: 'a month',
  week: 'a week',
  day: 'a day',
  hour: 'an hour',
};

/** `£47,500 a year`, `€18.50 an hour`. Amounts are never converted between periods or currencies. */
export function formatPay({ amount, currency, period }: Offer = {}): string | undefined {
  if (amount === undefined) return undefined;
  const formattedAmount = amount.toLocaleString('en', {
    style: currency ? 'currency' : 'decimal',
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 2,
  });
  return period ? `${formattedAmount} ${PAY_PERIOD_LABELS[period]}` : formattedAmount;
}

/** Sorts by employer, so that the order implies no ranking. */
export function getOpenOffers(applications: readonly Application[]): Application[] {
  return applications
    .filter(({ status }) => status === 'offer')
    .sort((a, b) => compareText(fold(a.employer), fold(b.employer)) || compareText(a.id, b.id));
}

/** Returns the applications that an employer is still considering, offers first. */
export function getWithdrawable(
  applications: readonly Application[],
  acceptedId: string,
): Application[] {
  return applications
    .filter(({ id, status }) => id !== acceptedId && status !== 'saved' && status !== 'closed')
    .sort((a, b) => getStatusRank(b.status) - getStatusRank(a.status));
}

/** Withdrawing from an offer is declining it. */
export function getWithdrawalOutcome({ status }: Application): Outcome {
  return status === 'offer' ? 'declined' : 'withdrawn';
}
