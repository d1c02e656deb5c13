import * as v from 'valibot';
import {
  APPLICATION_LIMITS,
  offerSchema,
  PAY_PERIODS,
  type Offer,
} from '../../types/application.types';
import { orAbsent } from '../../types/fields.types';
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
  return figure?.text === text && figure.unit !== 'percent' ? figure.value : undefined;
}

export const offerFormSchema = v.pipe(
  v.object({
    ...offerSchema.entries,
    amount: orAbsent(
      v.pipe(
        v.string(),
        v.transform(parseAmount),
        v.number(INVALID_AMOUNT),
        v.maxValue(APPLICATION_LIMITS.payAmount, INVALID_AMOUNT),
        // A third decimal would be read as a thousands group when the form is next saved.
        v.transform((amount) => Number(amount.toFixed(2))),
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
    v.check(
      ({ amount, currency }) => amount === undefined || currency !== undefined,
      'Enter the currency.',
    ),
    ['currency'],
  ),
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
