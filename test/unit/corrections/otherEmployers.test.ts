import { expect, test } from 'vitest';
import { updateSections } from '@/domain/cv/outline';
import { checkDocument } from '@/domain/exportCheck/checkDocument';
import { listOtherEmployers } from '@/domain/exportCheck/otherEmployers';
import { createContext, retypeLine } from '../../fixtures/corrections';
import { evidence, profile, sections } from '../../fixtures/smallCareer';

const application = { title: 'Planner', employer: 'Litware', requirements: [], cvId: 'copy' };

function listQuotes(employer, document) {
  const applications = [application, { employer, cvId: 'original' }];
  const earlierNames = listOtherEmployers(application, applications, { profile, evidence });
  const { warnings } = checkDocument(
    { sections, ...document, earlierNames, knownTexts: [] },
    createContext(),
  );
  return warnings.flatMap(({ quotes }) => quotes);
}

const retypeSummary = (text) => retypeLine(sections, profile.summary, text);

test.each([
  ['Fabrikam Energy Ltd', 'Keen to join Fabrikam.', ['Fabrikam']],
  ['Stock Masters', 'Keen to join Stock Masters.', ['Stock Masters']],
  ['Contoso Ltd', 'Trained at Contoso.', []],
  ['Litware', 'Keen to join Litware.', []],
  ['The Mill', 'The best planner.', []],
])('with another CV for %s, the summary %j raises %j', (employer, summary, expected) => {
  expect(listQuotes(employer, { sections: retypeSummary(summary) })).toEqual(expected);
});

test('the headline is checked for another employer', () => {
  expect(listQuotes('Fabrikam', { headline: 'Fabrikam’s next planner' })).toEqual(['Fabrikam']);
});

test('a hidden section is not checked for another employer', () => {
  const hidden = updateSections(retypeSummary('Keen on Fabrikam.'), ['summary'], { hidden: true });
  expect(listQuotes('Fabrikam', { sections: hidden })).toEqual([]);
});
