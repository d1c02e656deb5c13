import * as v from 'valibot';
import {
  APPLICATION_LIMITS,
  offerSchema,
  PAY_PERIODS,
  type Offer,
} from '../../types/application.types';
import { createErrorCheck, orAbsent } from '../../types/fields.types';
import { findFigures } from '../figures/findFigures';

const INVALID_AMOUNT = 'Enter one amount, such as 42,000 or 18.50.';

const CURRENCY_CODES = new Map([
  ['£', 'GBP'],
  ['€', 'EUR'],
  ['$', 'USD'],
]);

/** Reads `42,000`, `42.000`, `42k` and `18,50`. Anything beside the one figure makes it invalid. */
function parseAmount(text: string): number | undefined {
  const [figure] = findFigures(text);
  if (figure?.text !== text || figure.unit === 'percent') return undefined;
  // A third decimal would be read as a thousands group when the form is next saved.
  return figure.value <= APPLICATION_LIMITS.payAmount ? Number(figure.value.toFixed(2)) : undefined;
}

/** Many currencies are written with `$`, so it contradicts only those that have another symbol. */
function contradictsCurrency(amountText: string, currency: string): boolean {
  const [mark = currency] = /[£€$]|\b[A-Z]{3}\b/.exec(amountText) ?? [];
  if (mark === '$') return currency === 'GBP' || currency === 'EUR';
  return (CURRENCY_CODES.get(mark) ?? mark) !== currency;
}

function getCurrencyError({
  amount,
  currency,
}: {
  amount?: string;
  currency?: string;
}): string | undefined {
  if (amount === undefined) return undefined;
  if (currency === undefined) return 'Enter the currency.';
  return contradictsCurrency(amount, currency) ? 'The pay is in another currency.' : undefined;
}

export const offerFormSchema = v.pipe(
  v.object({
    ...offerSchema.entries,
    amount: orAbsent(
      v.pipe(
        v.string(),
        v.check((text) => parseAmount(text) !== undefined, INVALID_AMOUNT),
      ),
    ),
    currency: v.pipe(
      v.string(),
      v.transform((text) => CURRENCY_CODES.get(text.trim()) ?? text.toUpperCase()),
      offerSchema.entries.currency.wrapped,
    ),
    period: v.picklist(PAY_PERIODS),
  }),
  v.forward(
    createErrorCheck((offer) => getCurrencyError(offer)),
    ['currency'],
  ),
  v.transform(({ amount, ...offer }): Offer => ({
    ...offer,
    amount: amount === undefined ? undefined : parseAmount(amount),
  })),
);
export type OfferValues = v.InferInput<typeof offerFormSchema>;

export function getOfferValues(offer: Offer = {}, defaultCurrency = ''): OfferValues {
  return {
    amount: offer.amount?.toLocaleString('en') ?? '',
    currency: offer.currency ?? defaultCurrency,
    period: offer.period ?? 'year',
    terms: offer.terms ?? '',
    replyByDate: offer.replyByDate ?? '',
  };
}
