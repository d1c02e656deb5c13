import { describe, expect, test } from 'vitest';
import { readAdvert } from '@/domain/adverts/readAdvert';

const getDetails = (text: string) => readAdvert(text, '2027-01-09').details;
const INTRODUCTION = `${'Bread and cakes leave the ovens all night. '.repeat(3)}\n`;

describe('the title in an advert’s prose', () => {
  test.each([
    ['We are looking for a talented pastry chef to join us.', 'Pastry chef'],
    ['We are seeking an experienced Early Years Teacher.', 'Early Years Teacher'],
    ['We are seeking a Dough Laminator. The Dough Laminator will fold.', 'Dough Laminator'],
    ['The Head of Night Baking will lead six people.', 'Head of Night Baking'],
    ['Pain et brioche : nous recherchons un(e) Chef de fournil passionné(e).', 'Chef de fournil'],
    ['Hacemos pan y buscamos un/a Técnico/a de calidad para Soria.', 'Técnico/a de calidad'],
    ['Wir backen und suchen ab sofort einen Konditor (m/w/d) in Kassel.', 'Konditor (m/w/d)'],
    ['Le boulanger (H/F) sera amené à', 'Boulanger (H/F)'],
    ['The successful candidate will be a Full Stack Developer.', 'Full Stack Developer'],
    [
      `RN - Cardiac Surgery at Otterby Hospital is a permanent post. ${INTRODUCTION}`,
      'RN - Cardiac Surgery',
    ],
    ['We are hiring a Director, Product Design to lead us.', 'Director, Product Design'],
    ['We are hiring a Senior Analyst, London based.', 'Senior Analyst'],
    [
      'Pain et café : nous recrutons un Directeur (trice) de Fournil.',
      'Directeur (trice) de Fournil',
    ],
  ])('of %j is %s', (text, expected) => {
    expect(getDetails(text).title).toBe(expected);
  });

  test.each([
    'Reporting to the Head Baker, this role is varied.',
    'The ideal candidate will shape loaves.',
    'The post holder will shape loaves.',
    'We are looking for a team player.',
    'You know Ovenbook and Crumb Campaign Manager.',
    'As a Valued Member of the team, you will shape loaves.',
  ])('is not guessed from %j', (text) => {
    expect(getDetails(INTRODUCTION + text).title).toBeUndefined();
  });
});

describe('the employer in an advert’s prose', () => {
  test.each([
    ['About Hollin\nWe bake bread.', 'Hollin'],
    ['Hollin is hiring.', 'Hollin'],
    ['Ada B. Hollin College is hiring.', 'Ada B. Hollin College'],
    ['The University of Otterby bakes. At UO, we share.', 'The University of Otterby'],
    ['At hollin, we bake all night.', 'hollin'],
    ['Founded in 1998, Hollin Loaf is a family business in the north.', 'Hollin Loaf'],
    ['Marlow’s Pantry is seeking help for the summer season at the coast.', 'Marlow’s Pantry'],
    ['Hollin Bread Cooperative (HBC) bakes. At HBC, we share.', 'Hollin Bread Cooperative'],
    ['About Hollin Loaf Hollin Loaf is a small company by the river.', 'Hollin Loaf'],
    ['Hollin Loaf has ten ovens. Write to jobs@hollinloaf.example today.', 'Hollin Loaf'],
    ['Die Grünfeld GmbH ist ein Familienunternehmen und backt Brot.', 'Grünfeld GmbH'],
    ['Chez Maison Aubry, nous faisons du pain et des tartes.', 'Maison Aubry'],
    ['Aubry recherche un boulanger pour ses pains et ses tartes de saison.', 'Aubry'],
    ['Desde Horno Sierra buscamos gente para pan y dulces.', 'Horno Sierra'],
    ['Aquí, en HS, tendrás pan y dulces cada día.', 'HS'],
    ['If so, The Otterby NHS Trust would love to hear from you.', 'The Otterby NHS Trust'],
    ['Our mission at Good Bread Good Cake is to feed the town.', 'Good Bread Good Cake'],
    ['Senior Night Baker Hollin Loaf is a family business.', 'Hollin Loaf'],
    ['Joint Ovens is a family business.', 'Joint Ovens'],
    [`${INTRODUCTION}About us\nHollin Loaf is a family business.`, 'Hollin Loaf'],
    ['Company: Hollin Loaf Careers', 'Hollin Loaf'],
  ])('of %j is %s', (text, expected) => {
    expect(getDetails(text).employer).toBe(expected);
  });

  test('is not a tool that the advert repeats', () => {
    const text = 'Experience with Ovenbook is a plus. You will plan in Ovenbook every day.';
    expect(getDetails(text).employer).toBeUndefined();
  });

  test('is not a word that only opens a sentence', () => {
    expect(getDetails('Quality is what we bake for, on every night.').employer).toBeUndefined();
  });

  test('is left empty where two names are equally likely', () => {
    expect(getDetails('Join Hollin Ltd.\nJoin Marlow Ltd.').employer).toBeUndefined();
  });
});

describe('words that lost markup has fused', () => {
  test.each([
    ['We have an opening for aSenior Night Bakerto join us.', { title: 'Senior Night Baker' }],
    ['We are hiring an Oven TechnicianOtterby is our home.', { title: 'Oven Technician' }],
    ['About HollinHollin is a family business.', { employer: 'Hollin' }],
    ['About Hollin LoafWhat we bake is bread.', { employer: 'Hollin Loaf' }],
    ['Our StoryHollin Loaf is a family business.', { employer: 'Hollin Loaf' }],
  ])('are separated in %j', (text, expected) => {
    expect(getDetails(text)).toMatchObject(expected);
  });

  test('are not assumed in a repeated name', () => {
    const text = 'Join us at easyBake today. Since 1998, easyBake has fed the town.';
    expect(getDetails(text).employer).toBe('easyBake');
  });
});

describe('suggestions', () => {
  const getSuggestions = (text: string) => readAdvert(text, '2027-01-09').suggestions;

  test.each([
    'You ship with Docker, and start in November.',
    'You know Crumb SQL Server well.',
    'This is a 12 month placement for you.',
    'Zeitraum / Stunden\nWir backen Brot und Kuchen.',
    'You will report to the Head Baker.',
    'En tant qu’entreprise responsable, nous trions et recyclons.',
    'You hold an Otterby Driver’s License.',
    'Wir backen und planen die Online Lead-Generierung.',
    'Kim Cote, Oven Manager, Estates, Otterby Infirmary',
  ])('include no title from %j', (text) => {
    expect(getSuggestions(text).title).toEqual([]);
  });

  test.each([
    'Looking ahead is part of the job.',
    'The Night Baker II is responsible for the ovens.',
    'English and Spanish are spoken in the shop.',
    'Experience of Night Baking is essential.',
    'You write plans for OvenBook and reports for OvenBook.',
  ])('include no employer from %j', (text) => {
    expect(getSuggestions(text).employer).toEqual([]);
  });

  test('include a title that the advert only mentions', () => {
    expect(getSuggestions('Every loaf needs its Night Baker.').title).toEqual(['Night Baker']);
  });
});
