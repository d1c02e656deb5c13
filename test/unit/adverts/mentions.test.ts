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
