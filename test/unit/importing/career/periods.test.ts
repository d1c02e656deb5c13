import { describe, expect, it } from 'vitest';
import { findPeriod } from '@/domain/importing/career/cv/periods';

describe('findPeriod', () => {
  it.each([
    'From 10th of March 2018 To 1st of September 2020',
    '14thMarch 2018\t3rd Sept. 2020',
    '2018 MAR. To 2020 SEP.',
    '24 - 03 - 2018 au 24 - 09 - 2020',
    '19-03-18 to 17-09-20',
    '22-Mar 2018 to 19 -Sep 2020',
    'March 2018, to September 2020',
    'March 2018 - Septenber 2020',
    'Start: 03/2018\tEnd: 09/2020',
    `Mar 2018 – Sep 2020\t${'Planned the menus. '.repeat(30)}`,
  ])('reads a range from %j', (text) => {
    expect(findPeriod(text)).toMatchObject({ start: '2018-03', end: '2020-09' });
  });

  it.each([
    'since March-2018',
    'Mar 2018 - (Present)',
    'Mar 2018 – up till now',
    'Leeds/Mar 2018-now',
    'Mar 2018 - on going',
  ])('reads a current period from %j', (text) => {
    expect(findPeriod(text)).toMatchObject({ start: '2018-03', current: true });
  });

  it('reads a month, a hyphen and a year as one date', () => {
    expect(findPeriod('Abril-2019')).toMatchObject({ end: '2019-04', isRange: false });
  });

  it('takes no month from a quarter', () => {
    expect(findPeriod('Q2/2019 - Q3/2020')).toMatchObject({ start: '2019', end: '2020' });
  });
});
