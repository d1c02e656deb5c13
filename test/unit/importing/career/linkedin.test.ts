import { describe, expect, it } from 'vitest';
import { textFile, zipFile } from '../files/sampleFiles';
import { getFindings, parseFiles } from './parsing';

const POSITIONS_HEADER = 'Company Name,Title,Description,Location,Started On,Finished On';

const CAREER_FILES = {
  'Profile.csv':
    'First Name,Last Name,Headline,Summary,Geo Location,Websites\nAda,Byron,Analyst,Six years in retail.,Leeds,[PORTFOLIO:https://ada.example]',
  'Email Addresses.csv': 'Email Address,Primary\nold@example.test,No\nada@example.test,Yes',
  'PhoneNumbers.csv': 'Extension,Number,Type\n,07700 900123,Mobile',
  'Positions.csv': `${POSITIONS_HEADER}\nNorthwind,Analyst,Reporting lead. • Cut costs • Coached staff,Leeds,Jan 2020,\nContoso,Clerk,,,2018,Dec 2019`,
  'Education.csv':
    'School Name,Start Date,End Date,Notes,Degree Name,Activities\nUniversity of York,2014,2017,,BSc,',
  'Certifications.csv':
    'Name,Url,Authority,Started On,Finished On,License Number\nFirst Aid,,Red Cross,Mar 2022,Mar 2025,',
  'Skills.csv': 'Name\nSQL',
  'Languages.csv': 'Name,Proficiency\nFrench,Elementary proficiency',
};

const parseExport = (extraFiles = {}) =>
  parseFiles(zipFile('export.zip', { ...CAREER_FILES, ...extraFiles }));

describe('LinkedIn’s export', () => {
  it('replaces no-break spaces', async () => {
    const files = { 'Profile.csv': 'First Name,Last Name,Headline\nAda\u00a0May,Byron,Analyst' };
    expect((await parseExport(files)).profile.name).toBe('Ada May Byron');
  });

  it('gives the profile with the primary e-mail address', async () => {
    expect((await parseExport()).profile).toEqual({
      name: 'Ada Byron',
      headline: 'Analyst',
      summary: 'Six years in retail.',
      location: 'Leeds',
      email: 'ada@example.test',
      phone: '07700 900123',
      links: ['https://ada.example'],
    });
  });

  it.each([
    [
      'experience',
      [
        { employer: 'Northwind', startDate: '2020-01', current: true },
        { employer: 'Contoso', startDate: '2018', endDate: '2019-12', current: false },
      ],
    ],
    ['education', [{ institution: 'University of York', qualification: 'BSc', startDate: '2014' }]],
    ['course', [{ name: 'First Aid', provider: 'Red Cross', completedDate: '2022-03' }]],
    ['skill', [{ name: 'SQL' }, { name: 'French', isLanguage: true }]],
  ])('gives items of the kind %s', async (kind, expected) => {
    expect(getFindings(await parseExport(), kind)).toMatchObject(expected);
  });

  it('splits a description into a summary and bullets', async () => {
    expect(getFindings(await parseExport(), 'experience')[0]).toMatchObject({
      summary: 'Reporting lead.',
      bullets: ['Cut costs', 'Coached staff'],
    });
  });

  it('ignores the other members of the ZIP', async () => {
    expect(await parseExport({ 'Contacts.csv': 'Name\nGrace' })).toEqual(await parseExport());
  });

  it('gives the same result as loose CSV files', async () => {
    const files = Object.entries(CAREER_FILES).map(([name, text]) => textFile(name, text));
    expect(await parseFiles(...files)).toEqual(await parseExport());
  });

  it('skips and names a loose file that is not a career file', async () => {
    const career = await parseFiles(
      textFile('Skills.csv', 'Name\nSQL'),
      textFile('Contacts.csv', 'Name\nGrace'),
    );
    expect(career).toMatchObject({
      findings: [{ name: 'SQL' }],
      problems: [expect.stringContaining('“Contacts.csv” was left out')],
    });
  });

  it('names a malformed row and reads the next', async () => {
    const csv = `${POSITIONS_HEADER}\n"Contoso"x,Clerk,,,2018,2019\nNorthwind,Analyst,,,2020,`;
    expect(await parseFiles(textFile('Positions.csv', csv))).toMatchObject({
      findings: [{ employer: 'Northwind' }],
      problems: [expect.stringContaining('Row 2 of “Positions.csv”')],
    });
  });
});

it.each([
  [
    'Projects.csv',
    'Title,Description,Url,Started On,Finished On\nRota App,,,,',
    { category: 'project', title: 'Rota App' },
  ],
  [
    'Volunteering.csv',
    'Company Name,Role,Cause,Started On,Finished On,Description\nFood Bank,Treasurer,,2019,,',
    { category: 'volunteering', title: 'Treasurer' },
  ],
  [
    'Languages.csv',
    'Name,Proficiency\nFrench,Elementary proficiency',
    { isLanguage: true, proficiency: 'Elementary proficiency' },
  ],
  ['Languages.csv', 'Name\nFrench', { isLanguage: true }],
])('%s in the ZIP keeps its structure', async (name, text, expected) => {
  const { findings } = await parseFiles(zipFile('export.zip', { [name]: text }));
  expect(findings).toMatchObject([expected]);
});
