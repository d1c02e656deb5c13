import { describe, expect, test } from 'vitest';
import { findRequirements } from '@/domain/postings/findRequirements';
import { expectMarkedLines } from './markedLines';

describe('lists', () => {
  test('leaves out duties, benefits and legal notices, in a posting without bullets', () => {
    expectMarkedLines(`Baker
      Location: Ludlow
      What you'll do
      Mix, shape and bake the morning's bread
      Share your knowledge with the apprentices
      About you
      +Two years in a craft bakery
      +Sourdough and laminated pastry
      +Happy with early starts
      What we offer
      Ability to choose your days
      A loaf to take home
      We are an equal opportunity employer.`);
  });

  test('continues through subheadings up to the last bullet', () => {
    expectMarkedLines(`1. Essential
      • Machines:
      +• Press brake
      +• Guillotine
      2. Desirable
      +• TIG welding
      +• Overhead crane
      Sam Example
      Workshop Manager`);
  });

  test('stops at the company description', () => {
    expectMarkedLines(`Requirements
      +Forklift licence
      +Basic arithmetic
      Harbour Freightways
      We have moved the region's goods for sixty years, and we are still run by the family that began it.
      Salary: £26,000`);
  });

  test('finds a list that has no heading', () => {
    expectMarkedLines(`Maintain the grounds of three parks
      +Experience of ride-on mowers
      +Chainsaw ticket
      +Ability to work outdoors all year
      Please send your CV by Friday.`);
  });

  test('classifies an unknown heading by its items', () => {
    expectMarkedLines(`In the canteen:
      Soup
      Fresh fruit
      In your toolbox:
      +Knowledge of hydraulic systems
      +Strong fault-finding skills
      +Patience`);
  });

  test('keeps a requirement that introduces its own list', () => {
    expectMarkedLines(`+3 years of experience in payroll, including:
      +• Year-end returns`);
  });

  test('leaves out duties that a sentence about the candidate introduces', () => {
    expectMarkedLines(`The successful applicant will rotate between sites to provide:
      • A ward pharmacy service
      • Dispensary cover`);
  });

  test('finds a requirement among the duties', () => {
    expectMarkedLines(`Duties:
      • Deliver parcels across the county
      +• You must hold a category C licence
      • Keep the van tidy`);
  });
});

describe('prose', () => {
  test('takes only the sentences that ask for something', () => {
    const posting =
      'Our library opens in May. You will run the front desk. You will have experience of serving the public. A second language is an advantage. We offer 28 days of annual leave.';
    expect(findRequirements(posting)).toEqual([
      'You will have experience of serving the public.',
      'A second language is an advantage.',
    ]);
  });

  test.each([
    'The post holder should be a team player.',
    'You may have experience of working in a hotel.',
    'Are you a reliable person with experience of home care?',
    'This position requires a minimum of three years in a newsroom.',
  ])('extracts the candidate description “%s”', (sentence) => {
    expect(findRequirements(sentence)).toEqual([sentence]);
  });

  test.each([
    '',
    ' \n ',
    'You will be well supported by experienced therapists.',
    'We are a friendly firm with forty years of experience. Apply today!',
  ])('finds nothing in “%s”', (posting) => {
    expect(findRequirements(posting)).toEqual([]);
  });
});

describe('languages', () => {
  test('extracts from a German posting', () => {
    expectMarkedLines(`Ihre Aufgaben
      Sie pflegen und betreuen unsere Bewohner
      Das bringen Sie mit
      +Examen in der Altenpflege
      +Freude an Teamarbeit, z. B. im Nachtdienst
      Wir bieten
      Ein Dienstrad`);
  });

  test('extracts from a French posting', () => {
    expectMarkedLines(`Vos missions
      Accueillir la clientèle
      Profil recherché :
      +CAP cuisine
      +Vous êtes organisé·e et souriant·e
      CE QUE NOUS VOUS OFFRONS
      Deux jours de repos consécutifs`);
  });

  test.each([
    ['Dutch', 'Wie zoeken wij?', 'Rijbewijs B', 'Aanbod'],
    ['Italian', 'Requisiti', 'Patente B', 'Cosa offriamo'],
    ['Portuguese', 'O que procuramos:', 'Carta de condução', 'Oferecemos'],
  ])('extracts the list under a heading in %s', (_, heading, requirement, benefitsHeading) => {
    expectMarkedLines(`${heading}\n+${requirement}\n${benefitsHeading}\nLaptop`);
  });

  test('extracts from a Spanish posting', () => {
    expectMarkedLines(`Funciones:
      Preparar pedidos
      ¿Qué buscamos?
      +Secundaria completa
      +Carné de carretillero
      Te ofrecemos
      Comedor de empresa`);
  });
});

describe('small adverts', () => {
  test('gives a line for each criterion in one sentence', () => {
    const posting =
      'Kennel hand wanted at Sedge Farm. Early starts, lots of walking. Good with nervous dogs, own transport, happy outdoors in all weathers.';
    expect(findRequirements(posting)).toEqual([
      'Good with nervous dogs',
      'own transport',
      'happy outdoors in all weathers.',
    ]);
  });

  test('gives a line for each sentence of a paragraph under a heading', () => {
    const sentences = [
      'You have two years in a craft bakery.',
      'A Level 2 food hygiene certificate is essential.',
      'You must be able to lift 25 kg sacks.',
    ];
    expect(findRequirements(`About you\n${sentences.join(' ')}\n\nWe offer\n- Bread`)).toEqual(
      sentences,
    );
  });
});

describe('whole pages', () => {
  const LIST = `What we're looking for
    +Two years of experience leading a warehouse team of ten or more
    +A current forklift licence for reach and counterbalance trucks
    +Knowledge of food safety rules in chilled storage`;

  test.each([
    ['a button', 'Show more\nShow less\nSeniority level\nMid-Senior level'],
    ['a German button', 'Jetzt bewerben\nLagerlogistik\nKassel'],
    ['other jobs', 'Similar jobs\nDriver\nMust hold a category C licence'],
    ['a form', 'First name*\nDo you have five years of experience in retail?*'],
    [
      'the documents to send',
      'Required documents\nA curriculum vitae\nCopies of your diplomas\nTwo references',
    ],
    [
      'the selection rules',
      'How you will be assessed\nApplications are scored against the criteria above.\nShortlisted candidates will sit a written test.',
    ],
    [
      'a cookie notice',
      'Required Cookies\nThese cookies are required to use this website.\nAccept all',
    ],
    ['a footer', 'Careers\nPress\nInvestors\nOur depots'],
    ['a blank line', '\nThe depot is ten minutes from the station by bus.'],
    [
      'a heading about the employer',
      'How we do things\nFinish What You Start\nNobody leaves a pallet half wrapped for the next shift.',
    ],
  ])('a list ends at %s', (_, tail) => {
    expectMarkedLines(`${LIST}\n${tail}`);
  });

  test('a menu above the advert does not end it', () => {
    expectMarkedLines(`Home\nMore jobs\nYou must have JavaScript enabled.\n${LIST}`);
  });
});
