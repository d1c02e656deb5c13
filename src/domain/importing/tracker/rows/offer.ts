import { offerSchema, type Offer } from '@/types/application.types';
import { validated } from './cellValues';
import { takeDay } from './milestones';
import type { RowCells } from './rowCells';

export function takeOffer(cells: RowCells): Offer | undefined {
  const { amount, currency, period, terms } = offerSchema.entries;
  const offer = {
    amount: cells.take('offerAmount', (text) => validated(amount, Number(text))),
    currency: cells.take('offerCurrency', (text) => validated(currency, text)),
    period: cells.take('offerPeriod', (text) => validated(period, text)),
    terms: cells.take('offerTerms', (text) => validated(terms, text)),
    replyByDate: takeDay(cells, 'offerReplyByDate'),
  };
  return Object.values(offer).some((value) => value !== undefined) ? offer : undefined;
}
