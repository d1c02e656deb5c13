import { describe, expect, test } from 'vitest';
import { readAdvert } from '@/domain/adverts/readAdvert';
import { ADVERT_TEXT } from '../../fixtures/adverts';

const TODAY = '2027-01-09';
const getDetails = (text: string) => readAdvert(text, TODAY).details;

test('an advert that starts with its title, employer and labelled facts gives all five', () => {
  expect(getDetails(ADVERT_TEXT)).toEqual({
    title: 'Night Baker',
    employer: 'Hollin Loaf Ltd',
    location: 'Leeds',
    salaryNote: '£27,000 - £29,500 a year',
    deadline: '2099-01-24',
  });
});

describe('the title and employer', () => {
  test.each([
    'Night Baker at Hollin Loaf',
    'Hollin Loaf\nNight Baker\nLeeds',
    '# **Night Baker**\nHollin Loaf · Leeds, England (On-site)',
    'Skip to content\nSign in\nJobs\nNight Baker\nHollin Loaf\nApply now',
    'Save\nNight Baker\nHollin Loaf\n4.2\n127 reviews\nOtterby',
    'Night Baker wanted!\nHollin Loaf',
    'Job title: Night Baker\nCompany: Hollin Loaf',
    'Job title\nNight Baker\nEmployer\nHollin Loaf',
    'Job Title: Night BakerCompany: Hollin LoafStart Date: May',
    'Position: Night Baker | Company: Hollin Loaf',
    'Hollin Loaf is looking for an experienced, reliable Night Baker to join its team.',
    'At Hollin Loaf, we bake all night.\nAs a Night Baker, you will shape loaves.',
    'Check out this job at Hollin Loaf: Night Baker https://jobs.example/12',
  ])('are read from %j', (text) => {
    expect(getDetails(text)).toMatchObject({ title: 'Night Baker', employer: 'Hollin Loaf' });
  });

  test.each([
    ['Chocolatier\nHollin Loaf\nLocation: Leeds', 'Chocolatier', 'Hollin Loaf'],
    [
      'Kennel hand wanted at Sedge Farm. Early starts, lots of walking.',
      'Kennel hand',
      'Sedge Farm',
    ],
    ['Konditor (m/w/d) bei Grünfeld GmbH', 'Konditor (m/w/d)', 'Grünfeld GmbH'],
    ['Poste : Boulanger H/F\nEntreprise : Maison Aubry', 'Boulanger H/F', 'Maison Aubry'],
    ['Puesto: Panadero\nEmpresa: Horno Sierra', 'Panadero', 'Horno Sierra'],
  ])('of another trade or language are read from %j', (text, title, employer) => {
    expect(getDetails(text)).toMatchObject({ title, employer });
  });

  test.each([
    'You will report to the Head Baker and work with our Drivers.',
    'About the role\nThe Company is an equal opportunity employer.',
    'Requirements\nCraft Baker with a diploma',
    'Role: Shape, prove and bake loaves through every night',
    'For details contact:\nName: Kate Cote\nJob title: Deputy Manager',
  ])('are not guessed from %j', (text) => {
    expect(getDetails(text)).toEqual({});
  });

  test('are suggested where the advert only hints at them', () => {
    const { details, suggestions } = readAdvert(
      'Come and bake Hollin Loaf’s bread this spring.',
      TODAY,
    );
    expect([details.employer, suggestions.employer]).toEqual([undefined, ['Hollin Loaf']]);
  });
});

test.each([
  ['📍 Location: Leeds (hybrid)', 'Leeds (hybrid)'],
  ['Arbeitsort\nKassel', 'Kassel'],
  ['This role is based in Manchester.', 'Manchester'],
  ['Location: Leeds Travel: 10%', 'Leeds'],
  ['Interview Location: Leeds', undefined],
  ['Work Location: In person', undefined],
])('the location in %j is %s', (text, expected) => {
  expect(getDetails(text).location).toBe(expected);
});

test.each([
  ['Salary: Competitive', 'Competitive'],
  ['The pay range for this role is $18.50 to $22 per hour, plus tips.', '$18.50 to $22 per hour'],
  ['Das Gehalt beträgt 3.237,10 Euro brutto monatlich.', '3.237,10 Euro brutto monatlich'],
  ['The role pays up to $22 per hour.', 'up to $22 per hour'],
  ['Salary: Not specified', undefined],
  ['We have raised $40 million, and give a £500 bonus.', undefined],
])('the salary in %j is %s', (text, expected) => {
  expect(getDetails(text).salaryNote).toBe(expected);
});

describe('the deadline', () => {
  test.each([
    ['Closing date: 24/01/2027', '2027-01-24'],
    ['Closing date\nSunday 24th January 2027 at 23:59', '2027-01-24'],
    ['Bewerbungsfrist: 05.02.2027', '2027-02-05'],
    ['Salary: £20,000\nDeadline: 05/02/2027', '2027-02-05'],
    ['Applications close on February 5. Interviews are on 12 February.', '2027-02-05'],
    ['Closing date: 9 February 2027 (interviews 16/02/2027)', '2027-02-09'],
    ['Start date: 1 March 2027', undefined],
    ['You can work to a tight deadline in a team of 12.', undefined],
  ])('in %j is %s', (text, expected) => {
    expect(getDetails(text).deadline).toBe(expected);
  });

  test('is suggested both ways where day and month could be swapped', () => {
    const { details, suggestions } = readAdvert('Deadline: 05/02/2027', TODAY);
    expect([details.deadline, suggestions.deadline]).toEqual([
      undefined,
      ['2027-02-05', '2027-05-02'],
    ]);
  });
});

test.each([
  ['https://jobs.example/12?from=app', 'https://jobs.example/12?from=app'],
  ['Have a look (https://jobs.example/12).', 'https://jobs.example/12'],
  [`${ADVERT_TEXT}\nOur privacy notice is at https://jobs.example/privacy`, undefined],
])('the link of advert %# is found', (text, expected) => {
  expect(getDetails(text).url).toBe(expected);
});

test('a tag that an advert quotes stays text', () => {
  const text = 'You know when to use <div> and when <li>.';
  expect(readAdvert(text, TODAY).postingText).toBe(text);
});

test('a listing’s heading outweighs the parent company that its text repeats', () => {
  const body =
    'At Marlow Group, we bake.\nMarlow Group is hiring.\nMarlow Group is an equal opportunity employer.';
  expect(getDetails(`Night Baker\nHollin Loaf\nPortland, OR\n${body}`).employer).toBe(
    'Hollin Loaf',
  );
});

test('a plural job title is read as singular', () => {
  expect(getDetails('We are looking for Night Bakers to join us.').title).toBe('Night Baker');
});

test('a category labelled at the end does not replace the title', () => {
  const duties = 'You will shape loaves.\n'.repeat(30);
  expect(getDetails(`Night Baker\n${duties}Job: Food Production`).title).toBe('Night Baker');
});

test('an employer that is labelled at the end is read', () => {
  const duties = 'You will shape loaves.\n'.repeat(30);
  expect(getDetails(`${duties}Company’s name\nHollin Loaf`).employer).toBe('Hollin Loaf');
});

test('an employer at the end of a very long advert is read', () => {
  const duties = 'You will shape loaves.\n'.repeat(500);
  expect(getDetails(`Night Baker\n${duties}Company: Hollin Loaf`).employer).toBe('Hollin Loaf');
});

test('a contact’s line above a closing date is not the title', () => {
  const paragraph = 'Bread and cakes leave the ovens all night. '.repeat(3);
  const text = `${`${paragraph}\n`.repeat(3)}Kate Cote, Bakery Manager\nClosing date: 24/01/2027`;
  expect(getDetails(text).title).toBeUndefined();
});
