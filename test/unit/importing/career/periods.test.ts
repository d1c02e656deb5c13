import { describe, expect, it } from 'vitest';
import { inferDateOrder } from '@/domain/importing/career/cv/numericDates';
import { findPeriod, hasUndatedPresent, isSplitPeriod } from '@/domain/importing/career/cv/periods';

describe('findPeriod', () => {
  it('reads a range of years that runs into a state code', () => {
    expect(findPeriod('Fresno, CA2013 - 2014')).toMatchObject({ start: '2013', end: '2014' });
  });

  it.each([
    'From 10th of March 2018 To 1st of September 2020',
    '14thMarch 2018\t3rd Sept. 2020',
    '2018 MAR. To 2020 SEP.',
    '24 - 03 - 2018 au 24 - 09 - 2020',
    '19-03-18 to 17-09-20',
    '22-Mar 2018 to 19 -Sep 2020',
    'March 2018, to September 2020',
    'March 2018 - Septenber 2020',
    'March 23 -2018 – Sep 2020',
    'Mars 2018 ? Septembre 2020',
    '03-2018 | 09 -2020',
    'March 2018…..Till Sep 2020',
    'Cook, Part-timeMARCH 2018 - SEPTEMBER 2020',
    '[15-03-2018] – [20-09-2020]',
    'From March, 8th 2018 to September, 13th 2020',
    'DU15/03/18 AU30/09/2020',
    'March 2018 – September 2020as a cook',
    'Steward at Expo 2017\tMar. 2018 - Sep. 2020',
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
    'Mar. 2018 / a la fecha',
    'À partir de mars 2018',
    'Depuis2018/03/26',
    '(03/2018 - ?)',
    '03/2018 –→\tNorthwind',
    'März 2018 - DERZEITIG',
    'March 2018 - presentPlanned the menus',
    'Marzo 2018 - (actualmente laborando)',
  ])('reads a current period from %j', (text) => {
    expect(findPeriod(text)).toMatchObject({ start: '2018-03', current: true });
  });

  it.each([
    '2018 • 2020\tNorthwind',
    'Cook\t2018\t2020',
    'Cook, 2018 & 2020',
    'Between 2018 and 2020, cook at Northwind',
    'Pastry Cook2018 – 2020',
  ])('reads a range of years from %j', (text) => {
    expect(findPeriod(text)).toMatchObject({ start: '2018', end: '2020' });
  });

  it.each(['SQL Server 2016 and 2019', '2016, 2018, 2020'])('reads no range from %j', (text) => {
    expect(findPeriod(text)?.isRange).toBe(false);
  });

  it('reads a month, a hyphen and a year as one date', () => {
    expect(findPeriod('Abril-2019')).toMatchObject({ end: '2019-04', isRange: false });
  });

  it('takes no month from a quarter', () => {
    expect(findPeriod('Q2/2019 - Q3/2020')).toMatchObject({ start: '2019', end: '2020' });
  });

  it('reads 2021-06 as a month', () => {
    expect(findPeriod('2021-06')).toMatchObject({ start: '2021-06', isRange: false });
  });

  it('ends a range in the next year if its end has only an earlier month', () => {
    expect(findPeriod('2022 Octobre - Janvier')).toMatchObject({
      start: '2022-10',
      end: '2023-01',
    });
  });

  it('takes no month from a name that ends in "del Mar"', () => {
    expect(findPeriod('Viña del Mar 2015 - 2016')).toMatchObject({ start: '2015', end: '2016' });
  });
});

describe('inferDateOrder', () => {
  it.each([
    ['01/04/2019 - 01/09/2021', 'dayFirst'],
    ['04/01/2019 - 09/01/2021', 'monthFirst'],
    ['01/04/2019 - 09/01/2021', undefined],
    ['01/04/2019 - Present', undefined],
  ])('reads the first days of months in %j as %s', (text, expected) => {
    expect(inferDateOrder(text)).toBe(expected);
  });
});

describe('isSplitPeriod', () => {
  it('is true for a range that wraps after the day of its end', () => {
    expect(isSplitPeriod('09 Janvier - 08', 'Février 2014')).toBe(true);
  });

  it.each([
    ['Drew parts in SolidWorks 2008', '- 01/08/2008-31/08/2008 : stage'],
    ['May 2020 - Present', 'Currently planning the menus'],
  ])('is false for %j above %j', (above, below) => {
    expect(isSplitPeriod(above, below)).toBe(false);
  });
});

describe('hasUndatedPresent', () => {
  it.each(['Contoso (Present)', 'Cook\tAktuelle Stelle', 'Contoso | May - Current'])(
    'is true for %j',
    (text) => {
      expect(hasUndatedPresent(text)).toBe(true);
    },
  );

  it('is false for a name that starts with such a word', () => {
    expect(hasUndatedPresent('Cook, Current Foods')).toBe(false);
  });
});
