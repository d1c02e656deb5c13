import { expect, test } from 'vitest';
import { convertToClause } from '@/domain/letter/clauseRules';

test.each([
  ['en-GB', 'Led a team of 5', 'I led a team of 5'],
  ['en-GB', 'Successfully migrated 40 servers', 'I successfully migrated 40 servers'],
  ['en-GB', 'Co-founded a choir', 'I co-founded a choir'],
  ['en-GB', 'Manage the ward rota', 'I manage the ward rota'],
  ['en-GB', 'Lead a team of 5', 'I lead a team of 5'],
  ['en-GB', 'Promoted to supervisor', 'I was promoted to supervisor'],
  ['en-GB', 'Promoted healthy eating', 'I promoted healthy eating'],
  ['en-GB', 'Responsible for payroll', 'I was responsible for payroll'],
  ['en-GB', 'Runs the choir and chess club', 'I run the choir and chess club'],
  ['en-GB', 'Manages a ward', 'I manage a ward'],
  ['en-GB', 'Teaches physics', 'I teach physics'],
  ['en-GB', 'Mentor to 6 students', 'I have been a mentor to 6 students'],
  ['en-GB', 'Our score went up', 'our score went up'],
  ['en-GB', 'Built a tool that is used daily', 'I built a tool that is used daily'],
  ['de', 'Rahmenverträge neu verhandelt', 'habe ich Rahmenverträge neu verhandelt'],
  ['de', 'Digitale Freigabe eingeführt', 'habe ich digitale Freigabe eingeführt'],
  ['de', 'Ein Lager aufgebaut, das läuft', 'habe ich ein Lager aufgebaut, das läuft'],
  ['de', 'Ich leite vier Azubis an', 'leite ich vier Azubis an'],
  ['fr', 'Préparé les clôtures', 'j’ai préparé les clôtures'],
  ['es', 'Reduje los cobros atrasados', 'reduje los cobros atrasados'],
  ['it', 'Ridotto i costi del 12%', 'ho ridotto i costi del 12%'],
  ['nl', 'Een nieuw rooster ingevoerd', 'heb ik een nieuw rooster ingevoerd'],
  ['nl', 'Leidde een team', 'leidde ik een team'],
  ['pt', 'Reduzi os custos', 'reduzi os custos'],
])('in %s, %j becomes %j', (language, text, expected) => {
  expect(convertToClause(text, language)).toBe(expected);
});

test.each([
  ['en-GB', 'Damaged stock fell by 5%'],
  ['en-GB', 'Cancelled operations down 20%'],
  ['en-GB', 'Abandoned calls reduced from 9% to 3%'],
  ['en-GB', 'Awarded Nurse of the Year'],
  ['en-GB', 'Trained by a Michelin chef'],
  ['en-GB', 'Trained in first aid'],
  ['en-GB', 'Lead nurse for infection control'],
  ['en-GB', 'Manages her own caseload'],
  ['en-GB', 'Leads up by a third'],
  ['en-GB', 'Manages the rota and trains new staff'],
  ['en-GB', 'Volunteer to cover nights'],
  ['en-GB', 'Speed of service up 10%'],
  ['en-GB', 'Cloud-based rota for 40 staff'],
  ['en-GB', 'LED lighting for 3 schools'],
  ['en-GB', 'United Way campaign chair'],
  ['en-GB', 'Rahmenverträge neu verhandelt'],
  ['de', 'Zum Teamleiter befördert'],
  ['de', 'An der Einführung beteiligt'],
  ['de', 'Leitung eines Teams'],
  ['de', 'Built a large budget'],
  ['fr', 'Chargé de la paie'],
  ['fr', 'Productivité en hausse'],
  ['es', 'Gestión de inventario'],
  ['it', 'Fatturato in crescita'],
  ['nl', 'De omzet is gestegen'],
  ['pt', 'Foi premiada'],
  ['pt', '東京で開発'],
])('in %s, %j is not converted', (language, text) => {
  expect(convertToClause(text, language)).toBeUndefined();
});
