import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { getOfferValues, offerFormSchema } from '@/domain/applications/offerForm';
import {
  formatPay,
  getOpenOffers,
  getWithdrawable,
  getWithdrawalOutcome,
} from '@/domain/applications/offers';
import { createApplication } from './builders';

function parseOffer(values: object) {
  return v.safeParse(offerFormSchema, { ...getOfferValues(undefined, 'GBP'), ...values });
}

describe('the offer form', () => {
  it.each([
    ['42000', 42_000],
    ['42,000', 42_000],
    ['42.000', 42_000],
    ['42 000', 42_000],
    ['£42k', 42_000],
    ['18.50', 18.5],
    ['18,50', 18.5],
    ['3.450,75', 3450.75],
  ])('reads the pay "%s" as %d', (amount, expected) => {
    expect(parseOffer({ amount })).toMatchObject({ success: true, output: { amount: expected } });
  });

  it.each(['competitive', '40-45k', '-5', '5%', '9'.repeat(14)])(
    'refuses the pay "%s"',
    (amount) => {
      expect(v.flatten(parseOffer({ amount }).issues).nested).toEqual({
        amount: ['Enter one amount, such as 42,000 or 18.50.'],
      });
    },
  );

  it.each([
    ['chf', 'CHF'],
    ['€', 'EUR'],
  ])('reads the currency "%s" as %s', (currency, expected) => {
    expect(parseOffer({ currency }).output.currency).toBe(expected);
  });

  it('requires a currency with an amount', () => {
    expect(v.flatten(parseOffer({ amount: '10', currency: '' }).issues).nested).toEqual({
      currency: ['Enter the currency.'],
    });
  });

  it.each(['€50,000', '$50,000'])('does not store the pay "%s" as pounds', (amount) => {
    expect(v.flatten(parseOffer({ amount }).issues).nested).toEqual({
      currency: ['The pay is in another currency.'],
    });
  });

  it('accepts a dollar sign for any dollar', () => {
    expect(parseOffer({ amount: '$50,000', currency: 'CAD' }).success).toBe(true);
  });

  it('returns a stored offer unchanged', () => {
    const offer = {
      amount: 1234.5,
      currency: 'EUR',
      period: 'week',
      terms: 'Remote',
      replyByDate: '2027-02-01',
    } as const;
    expect(v.parse(offerFormSchema, getOfferValues(offer))).toEqual(offer);
  });
});

it.each([
  [{ amount: 47_500, currency: 'GBP', period: 'year' }, '£47,500 a year'],
  [{ amount: 18.5, currency: 'EUR', period: 'hour' }, '€18.50 an hour'],
  [{ amount: 0, currency: 'CAD', period: 'month' }, 'CA$0 a month'],
  [{ currency: 'GBP', period: 'year' }, undefined],
] as const)('formats %j as %s', (offer, expected) => {
  expect(formatPay(offer)).toBe(expected);
});

it('orders open offers by employer, whatever they pay', () => {
  const offers = getOpenOffers([
    createApplication({ employer: 'Zeta', status: 'offer', offer: { amount: 2 } }),
    createApplication({ employer: 'Épée', status: 'offer', offer: { amount: 3 } }),
    createApplication({ employer: 'acme', status: 'offer', offer: { amount: 1 } }),
    createApplication({ employer: 'Beta', status: 'closed', offer: { amount: 4 } }),
  ]);
  expect(offers.map(({ employer }) => employer)).toEqual(['acme', 'Épée', 'Zeta']);
});

it('declines the other offers and withdraws the other sent applications after an acceptance', () => {
  const others = (['saved', 'applied', 'interviewing', 'offer', 'closed'] as const).map((status) =>
    createApplication({ id: status, status }),
  );
  const withdrawable = getWithdrawable(
    [createApplication({ id: 'accepted', status: 'offer' }), ...others],
    'accepted',
  );
  expect(withdrawable.map((each) => [each.id, getWithdrawalOutcome(each)])).toEqual([
    ['offer', 'declined'],
    ['interviewing', 'withdrawn'],
    ['applied', 'withdrawn'],
  ]);
});
