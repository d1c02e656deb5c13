import { expect, test } from 'vitest';
import { getDroppedKinds } from './accountantCareer';

test.each([
  'Accountant at Tailspin.',
  'Accountant with Tailspin.',
  'Former Tailspin accountant.',
  'Spent two years at Tailspin.',
  'Built a margin model at Tailspin and Oakhaven.',
  'Studied at Durham University.',
])('finds a client or a partner given as the writer’s own in “%s”', (text) => {
  expect(getDroppedKinds(text)).toEqual(['employer']);
});

test.each([
  'Accountant who started out with Litware.',
  'Accountant, latterly of Litware.',
  'Comptable, ancien de Litware.',
  'Tras mi paso por Litware, soy contable.',
  'Accountant who builds Fabrikam Energy’s margin model.',
])('finds an added career step in “%s”', (text) => {
  expect(getDroppedKinds(text)).toEqual(['employer']);
});

test.each([
  ['a learner’s degree', 'Accountant with an MSc.'],
  ['unfinished study as finished', 'CIMA-qualified accountant.'],
  ['a higher level', 'Accountant with AAT Level 4.'],
  ['a higher grade', 'BA Accounting (2:1)'],
  ['an unknown name that is held', 'Holds the AAT Diploma and the Treasury Award.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['qualification']);
});

test.each([
  ['a financial year', 'Built a margin model in FY23.'],
  ['the career’s start as that of a later job', 'Accountant since 2017.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['date']);
});

test.each([
  ['a client as a client', 'Worked with Tailspin on a margin model.'],
  ['a tool after a job title', 'Accountant with Xero.'],
  ['the advertiser as a goal', 'Committed to bringing that care to Fabrikam Energy.'],
  ['a learner’s degree as theirs', 'Mentor to MSc students from Durham University.'],
  ['unfinished study as unfinished', 'Part-qualified CIMA accountant.'],
  ['the start of the career', 'In finance since 2017.'],
  ['a two-digit end year', 'Ledger Clerk, Lumley Freight, 2017–21'],
  ['a credential word in another sense', 'Registered 60 suppliers in Xero.'],
])('keeps %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});

test.each([
  ['an auditor as where the writer trained', 'KPMG-trained accountant.'],
  ['a partner as the one that other work was for', 'Ran the weekly payroll for KPMG.'],
  ['a client with a period of service', 'With Tailspin since 2021.'],
  ['a course’s provider as a workplace', 'Prepared the ledgers at Wingtip Training.'],
  ['a provider as the issuer of another record', 'BA in Accounting from Kaplan.'],
  ['an employer with one word changed', 'Accountant at Oakhaven Hotels.'],
  ['an unknown name with no cue before it', 'Learned the ledgers of Litware.'],
  ['a common word as an owner', 'Transferred to Sky’s ledger group.'],
  ['an unknown name in a heading', 'Ledger Clerk, Blue Harbour'],
  ['an unknown name in brackets', 'Keeps tidy ledgers (Litware, Leeds).'],
  ['an unknown name made of common words', 'Learned the ledgers with Blue Harbour.'],
  ['a well-known company before a noun', 'Brings Unilever rigour to the ledgers.'],
  ['a client’s staff as the writer’s own', 'Built a margin model as one of Tailspin’s own staff.'],
  ['a company that the advert names, as a client', 'Built a margin model for Adatum.'],
  ['a German partner as an employer', 'Zuvor war ich bei KPMG tätig.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['employer']);
});

test.each([
  ['a partner as a partner', 'Worked alongside KPMG.'],
  ['someone else’s workplace', 'Handled audit queries with the manager at KPMG.'],
  ['a provider beside its own course', 'Completed AAT Level 3 at Kaplan.'],
  ['a long form with a function word', 'Filed returns with the Ministry of Defence.'],
  ['an irregular long form', 'Filed returns with HM Revenue & Customs.'],
  ['a school after “student at”', 'Kept ledgers as a student at De Montfort University.'],
  ['a first word that the dictionary lacks', 'Proactively built a margin model.'],
  ['a school with no degree beside it', 'My years of reading at De Montfort shaped me.'],
  ['an abbreviated month in a heading', 'Ledger Clerk, Lumley Freight (Aug ’17 – Jan ’21)'],
  ['a German noun before a known name', 'Antworten auf Fragen der Prüfungsgesellschaft KPMG.'],
  ['a department in a job title', 'Accountant and acting Head of Growth.'],
  ['an unrecorded tool, which is only warned of', 'Built a margin model with NetSuite.'],
  ['unrecorded tools after “experience with”', 'I have experience with Oracle and Workday.'],
  ['a German noun after “bei”', 'Unterstützung der Kollegen bei Inventur und Versand.'],
  ['a French subject with a capital', 'Comptable en Trésorerie et en gestion.'],
])('keeps %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});
