import { describe, expect, test } from 'vitest';
import { readAdvert } from '@/domain/adverts/readAdvert';

const ROLE = { title: 'Night Baker', employer: 'Hollin Loaf' };
const MENU = 'Skip to content\nHome\nVolunteer\nDeveloper Tools\nNews\nHelp\nEvents\nBlog\nSign in';
const PARAGRAPH = 'Bread and cakes leave the ovens all night. '.repeat(3);

const getDetails = (...lines: string[]) => readAdvert(lines.join('\n'), '2027-01-09').details;

describe('the copied text of a page', () => {
  test.each([
    ['below the title', 'Night Baker\nHollin Loaf\nLeeds\nApply'],
    ['above a rating', 'Night Baker- job post\nHollin Loaf\n3.8\n3.8 out of 5 stars\nLeeds'],
    [
      'on the line of the place',
      'Night Baker\nHollin Loaf Leeds, England\nApply\nJobs at Hollin Loaf',
    ],
    [
      'above the buttons before the title',
      'Hollin Loaf logo\nHollin Loaf\nShare\nShow more options\nNight Baker\nLeeds · 2 days ago',
    ],
    ['in a table', 'Night Baker\tApply now\nCompany\tHollin Loaf\nLocation\tLeeds'],
    ['only in a sentence', 'Night Baker\nApply\nlocations\nLeeds\nAt Hollin Loaf, we bake.'],
  ])('gives the title and an employer that is %s', (_, heading) => {
    expect(getDetails(MENU, heading, PARAGRAPH)).toMatchObject(ROLE);
  });

  test('gives a heading that is below 80 lines of menus', () => {
    const menus = Array<string>(9).fill(MENU);
    expect(getDetails(...menus, 'Night Baker\nHollin Loaf\nLeeds', PARAGRAPH)).toMatchObject(ROLE);
  });

  test('gives a location below the title that the list of places lacks', () => {
    const heading = 'Night Baker\nHollin Loaf\nOtterby, North Yorkshire';
    expect(getDetails(MENU, heading, PARAGRAPH).location).toBe('Otterby, North Yorkshire');
  });

  test('does not give a similar job as the advert', () => {
    const similarJobs = 'Similar jobs\nDelivery Driver\nMarlow Vans\nYork';
    const heading = 'Night Baker\nHollin Loaf\nLeeds';
    expect(getDetails(MENU, heading, PARAGRAPH, similarJobs)).toMatchObject(ROLE);
  });

  test('does not give the department below the title as the employer', () => {
    const text = 'Night Baker\nOvens & Mixers\nLeeds\nAt Hollin Loaf, we bake.';
    expect(getDetails(MENU, text, PARAGRAPH)).toMatchObject(ROLE);
  });

  test('does not give the job’s grade as its title', () => {
    const text = 'Night Baker\nHollin Loaf\nApply\nJob grade\nSenior Officer\nLocation\nLeeds';
    expect(getDetails(MENU, text, PARAGRAPH)).toMatchObject(ROLE);
  });

  test('does not give a name that is only in the copyright notice', () => {
    const notice = '© Marlow Media Ltd and its subsidiaries';
    expect(
      getDetails(MENU, 'Night Baker\nLeeds', PARAGRAPH, MENU, notice).employer,
    ).toBeUndefined();
  });

  test('does not give the menu item below "Company" as the employer', () => {
    const menu = `${MENU}\nCompany\nPress Room\n${MENU}`;
    expect(getDetails(menu, 'Night Baker\nLeeds', PARAGRAPH).employer).toBeUndefined();
  });
});

describe('the copyright owner that a page’s text also names', () => {
  const page = [
    'Night Baker\nLeeds',
    PARAGRAPH,
    'Ask for help at Marlow.',
    MENU,
    '© 2027 Marlow Ltd',
  ];

  test('is the employer', () => {
    expect(getDetails(MENU, ...page).employer).toBe('Marlow');
  });

  test('is not the employer if it has the name of a job board', () => {
    const boardPage = page.map((line) => line.replace('Marlow', 'Jobmarlow'));
    expect(getDetails(MENU, ...boardPage).employer).toBeUndefined();
  });

  test('is not the employer where the menu offers to post a job', () => {
    expect(getDetails('Post a job', MENU, ...page).employer).toBeUndefined();
  });
});
