import { describe, expect, test } from 'vitest';
import { findRequirements } from '@/domain/postings/findRequirements';
import { expectMarkedLines } from './markedLines';

describe('a list under an unfamiliar heading', () => {
  test.each([
    ['English', 'Baker material:', 'Calm under pressure', 'Honest and keen'],
    ['German', 'Typisch Bäcker:', 'Freude am Backen', 'Freundliches Auftreten'],
    ['French', 'Le boulanger rêvé :', 'Sens du service', 'Goût du travail bien fait'],
    ['Spanish', 'El panadero soñado:', 'Buena presencia', 'Ganas de aprender'],
  ])('is extracted if it names qualities in %s', (_, heading, first, second) => {
    expectMarkedLines(`${heading}\n+• ${first}\n+• ${second}`);
  });

  test('is left out if it is a long neutral paragraph, even straight after requirements', () => {
    expectMarkedLines(`Requirements\n+First aid\nThe panel:\n${'It meets in May. '.repeat(20)}`);
  });

  test('is left out if it names benefits, even straight after requirements', () => {
    expectMarkedLines(`Requirements
      +• Forklift licence
      The sweeteners:
      • Free parking
      • Gym discount`);
  });
});

describe('a list under a misleading heading', () => {
  test('is left out if its items are French infinitives', () => {
    expectMarkedLines(`Formation des apprentis :
      • Organiser les ateliers du mardi
      • Corriger les rapports de stage`);
  });

  test('is left out if its items are duties that mention qualities', () => {
    expectMarkedLines(`Requirements
      • Prepare daily orders
      • Monitor the ovens closely
      • Ensure good hygiene
      • Assist our drivers`);
  });
});

test.each([
  'Things you need to know:',
  'Evaluation criteria:',
  'Send the following documents:',
  'Profils qui ne correspondent pas :',
])('the list under “%s” is left out', (heading) => {
  expect(findRequirements(`${heading}\n• Portfolio`)).toEqual([]);
});

test('HTTP as a skill is extracted, but a link is left out', () => {
  expectMarkedLines('Requirements\n+• HTTP and DNS\n• https://example.com/team');
});

test('a demand that ends with “to apply” is extracted', () => {
  expectMarkedLines('+You should hold a lifeguard award to apply.');
});

describe('a list without a heading', () => {
  test('is found in a long paragraph', () => {
    const qualities = [
      'Vous avez le sens du service et le goût du contact.',
      'Votre rigueur et votre discrétion sont appréciées de tous.',
    ];
    const paragraph = `${'Le fournil ouvre à quatre heures du matin. '.repeat(6)}${qualities.join(' ')}`;
    expect(findRequirements(paragraph)).toEqual(qualities);
  });
});

describe('layout', () => {
  test('a short capitalised line between long ones is a heading', () => {
    expectMarkedLines(`Requirements
      +Two years of experience in a busy veterinary practice
      Clinic Routine
      Prepare the consulting rooms before the first appointment`);
  });

  test('the rest of a wrapped item is not the heading of the bullets below it', () => {
    const posting = 'Savoirs\n• Taille des arbres et\n\narbustes fruitiers\n\n• Suivi des sols';
    expect(findRequirements(posting)).toContain('Suivi des sols');
  });

  test('a subheading of one general word is not a requirement', () => {
    expectMarkedLines('Requirements\n+First aid\nOther\n+Lifeguard award');
  });

  test('a heading at the end of a paragraph opens a list', () => {
    expectMarkedLines('The pool opens in May. Minimum Qualifications\n+Lifeguard award');
  });

  test.each([
    ['in Markdown italics', '*Compétences techniques :*\n'],
    ['fused to its list after a question mark', 'WHO ARE YOU?'],
  ])('a heading %s opens a list', (_, heading) => {
    expect(findRequirements(`${heading}Sourdough`)).toEqual(['Sourdough']);
  });

  test('a flattened posting is split before a capitalised verb that opens a duty', () => {
    const posting = `${'The ovens run all night. '.repeat(40)}Experience of laminated pastry Prepare the morning orders`;
    expect(findRequirements(posting)).toEqual(['Experience of laminated pastry']);
  });
});

test.each([
  ['an empty field', 'Required travel: Not specified'],
  ['a French field', 'Lieu du poste : En présentiel'],
  ['a row of links', 'Home | Skills tests | Help'],
])('a list ends at %s of a job board', (_, line) => {
  expectMarkedLines(`Requirements\n+First aid\n${line}`);
});
