import { describe, expect, test } from 'vitest';
import { readAdvert, readAdvertPage } from '@/domain/adverts/readAdvert';
import { APPLICATION_LIMITS } from '@/types/application.types';
import { buildJobPage, JOB_POSTING } from '../../fixtures/adverts';

const TODAY = '2027-01-09';
const ROLE = { title: 'Night Baker', employer: 'Hollin Loaf' };
const BODY = `<p>${'We bake for forty cafés. '.repeat(20)}</p>`;

const readPosting = (fields: object) =>
  readAdvert(buildJobPage({ ...JOB_POSTING, ...fields }), TODAY);

describe('JSON-LD', () => {
  const { hiringOrganization, ...withoutEmployer } = JOB_POSTING;

  test.each([
    ['an array', [{ '@type': 'WebSite', name: 'Job Board' }, JOB_POSTING]],
    [
      'a graph with a reference',
      {
        '@graph': [
          { ...withoutEmployer, hiringOrganization: { '@id': '#o' } },
          { ...hiringOrganization, '@id': '#o' },
        ],
      },
    ],
    ['an employer that is only a name', { ...JOB_POSTING, hiringOrganization: 'Hollin Loaf' }],
    [
      'raw line breaks and a trailing comma',
      '{"@type":"JobPosting","title":"Night\nBaker","hiringOrganization":"Hollin Loaf",}',
    ],
  ])('is read from %s', (_, jsonLd) => {
    expect(readAdvert(buildJobPage(jsonLd), TODAY).details).toMatchObject(ROLE);
  });

  test('of related jobs gives way to that of the page’s heading', () => {
    const page = buildJobPage(
      [{ ...JOB_POSTING, title: 'Driver' }, JOB_POSTING],
      '<h1>Night Baker</h1>',
    );
    expect(readAdvert(page, TODAY).details.title).toBe('Night Baker');
  });

  test('has its entities decoded', () => {
    expect(readPosting({ title: 'Baker &amp; Pastry Cook' }).details.title).toBe(
      'Baker & Pastry Cook',
    );
  });

  test('gives requirements from a description that was escaped twice', () => {
    const description = JOB_POSTING.description.replaceAll('<', '&lt;').replaceAll('>', '&gt;');
    expect(readPosting({ description }).requirements).toEqual(['Two years in a craft bakery']);
  });

  test.each([
    [
      { currency: 'GBP', value: { minValue: 27000, maxValue: '29500', unitText: 'YEAR' } },
      '£27,000 – £29,500 per year',
    ],
    [{ currency: 'CHF', value: { value: 28.5, unitText: 'HOUR' } }, 'CHF 28.50 per hour'],
    [{ currency: 'GBP', value: { value: 'Competitive' } }, 'Competitive'],
    [{ currency: 'USD', value: { minValue: 0, maxValue: 0 } }, undefined],
  ])('gives the salary %j as %s', (baseSalary, expected) => {
    expect(readPosting({ baseSalary }).details.salaryNote).toBe(expected);
  });

  test.each([
    [
      { jobLocation: { address: { addressLocality: 'Leeds', addressCountry: { name: 'UK' } } } },
      'Leeds, UK',
    ],
    [{ jobLocation: [{ address: 'Leeds' }, { address: 'York' }] }, 'Leeds; York'],
    [{ jobLocationType: 'TELECOMMUTE' }, 'Remote'],
  ])('gives the location %j as %s', (fields, expected) => {
    expect(readPosting(fields).details.location).toBe(expected);
  });

  test('gives the closing day as written, whatever its time zone', () => {
    expect(readPosting({ validThrough: '2027-01-24T23:59:00-08:00' }).details.deadline).toBe(
      '2027-01-24',
    );
  });
});

test('microdata is read', () => {
  const page = `<div itemscope itemtype="https://schema.org/JobPosting">
    <div itemprop="hiringOrganization" itemscope><span itemprop="name">Hollin Loaf</span></div>
    <h2 itemprop="title">Night <b>Baker</b></h2>
    <time itemprop="validThrough" datetime="2027-01-24">Sunday</time>
  </div>`;
  expect(readAdvert(page, TODAY).details).toEqual({ ...ROLE, deadline: '2027-01-24' });
});

describe('a page without structured data', () => {
  test.each([
    'Job Application for Night Baker at Hollin Loaf',
    'Hollin Loaf hiring Night Baker in Leeds, England | Job Board',
    'Night Baker - Hollin Loaf - Leeds | Jobly',
    'Night Baker in Otterby - Hollin Loaf',
    'Night Baker | Careers at Hollin Loaf',
    'Night Baker job posted by Hollin Loaf',
  ])('is read from the title "%s"', (title) => {
    const page = `<html><title>${title}</title><h1>Night Baker</h1>${BODY}</html>`;
    expect(readAdvert(page, TODAY).details).toMatchObject(ROLE);
  });

  test('does not give a job board as the employer', () => {
    const head = '<title>Night Baker | Jobly</title><meta property="og:site_name" content="Jobly">';
    expect(readAdvert(`<html>${head}<h1>Night Baker</h1>${BODY}</html>`, TODAY).details).toEqual({
      title: 'Night Baker',
    });
  });

  test('gives the site’s name as the employer under a careers URL', () => {
    const head = `<title>Night Baker | Hollin</title><meta property="og:site_name" content="Hollin">
      <link rel="canonical" href="https://hollin.example/careers/night-baker">`;
    const { details } = readAdvert(`<html>${head}<h1>Night Baker</h1>${BODY}</html>`, TODAY);
    expect(details.employer).toBe('Hollin');
  });

  test('does not give the owner of its menu and copyright as the employer', () => {
    const menu = ['About Marlow', 'Blog', 'Terms', 'Help'].map((text) => `<a>${text}</a>`);
    const notice = '<p>© 2027 Marlow, Inc. All rights reserved. Marlow is a trademark.</p>';
    const page = `<h1>Night Baker</h1>${BODY}<p>${menu.join(' | ')}</p>${notice}`;
    expect(readAdvert(page, TODAY).details.employer).toBeUndefined();
  });

  test('gives the employer that its logo and description name', () => {
    const head = `<title>Night Baker</title>
      <meta name="description" content="Hollin Loaf is hiring a Night Baker.">`;
    const page = `<html>${head}<img class="logo" alt="Hollin Loaf"><h1>Night Baker</h1>${BODY}</html>`;
    expect(readAdvert(page, TODAY).details).toMatchObject(ROLE);
  });

  test('is read from the parts of its heading', () => {
    const page = `<h1><span>Hollin Loaf</span><span>Night Baker</span></h1>${BODY}`;
    expect(readAdvert(page, TODAY).details).toMatchObject(ROLE);
  });

  test('gives its text without navigation, scripts and banners', () => {
    const page = `<body><nav>Home</nav><div id="cookie-bar">We use cookies</div><script>track()</script>
      <h1>Night\nBaker</h1><ul><li>Early starts</li></ul><ul><li><a href="/2">Driver</a></li></ul></body>`;
    expect(readAdvert(page, TODAY).postingText).toBe('Night Baker\n• Early starts');
  });
});

test('a long page is cut to the limit of a posting', () => {
  expect(readAdvert(BODY.repeat(100), TODAY).postingText).toHaveLength(
    APPLICATION_LIMITS.postingText,
  );
});

test.each([
  [
    'a sign-in form',
    `<title>Sign in | Jobly</title><h1>Sign in</h1>${BODY}<input type="password">`,
  ],
  ['a page that scripts fill', '<title>Night Baker at Hollin Loaf</title><div id="root"></div>'],
  [
    'a page that is not UTF-8',
    buildJobPage({ ...JOB_POSTING, description: 'B\ufffdcker f\ufffdr Br\ufffdtchen' }),
  ],
])('%s is not taken for an advert', (_, html) => {
  expect(readAdvertPage(html, TODAY)).toBeUndefined();
});
