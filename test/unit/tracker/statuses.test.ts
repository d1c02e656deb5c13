import { expect, test } from 'vitest';
import { describeUnknownStatuses } from '@/domain/importing/tracker/questions';
import { readStatusPhrase, recogniseStatus } from '@/domain/importing/tracker/statusWords';
import { previewSheet, previewRow } from './importing';

const WORDS = {
  saved:
    'Saved, To Apply, Wishlist, bookmarked, applying, Not applied yet, Not Submitted, À postuler, Ready to submit, To review, Tailored',
  applied:
    'Applied, PENDING, On Hold, Submitted., in_review, Awaiting response, No response yet, Resume screen, Ａｐｐｌｉｅｄ, Beworben',
  interviewing:
    'Interviewing, Phone Screen, 🎯 Final Round, phoneScreen, OA, Take-home, Interview accepted, Awaiting offer, Vorstellungsgespräch',
  offer: 'Offer, Offer received, Negotiating, Offer after final round',
  accepted: 'Accepted, Offer Accepted, Hired',
  declined:
    'Declined, Offer declined, Rejected offer, Turned down the offer, Offer Extended - Did Not Accept',
  rejected:
    'Rejected, ❌ Not Selected, Unsuccessful, No offer, Declined by company, Offer rescinded, Not moving forward, Absage, Screened out, Went with another candidate',
  withdrawn:
    'Withdrawn, I Withdrew, No longer interested, Declined interview, Not for me, Accepted another offer',
  noReply: 'No reply, Ghosted, no_response, Never heard back',
  closed: 'Closed, Position filled, Expired, Archived, Posting removed',
};

test.each(Object.entries(WORDS))('words for %s', (meaning, words) => {
  for (const word of words.split(', ')) {
    const statusFields = recogniseStatus(word);
    expect(statusFields?.outcome ?? statusFields?.status, word).toBe(meaning);
  }
});

test.each([
  ['Interview offered', 'interviewing'],
  ['Did not pass interview', 'rejected', 'interviewing'],
  ['Declined (no interview)', 'rejected', 'applied'],
  ['Accepted offer elsewhere', 'withdrawn', 'applied'],
  ['Not offered interview', 'rejected', 'applied'],
  ['Applied - awaiting call', 'applied'],
  ['Referred to hiring manager', 'applied'],
  ['Interviewed, no offer', 'rejected', 'interviewing'],
  ['Interviewed - not selected', 'rejected', 'interviewing'],
  ['Offer (declined)', 'declined', 'offer'],
  ['No response after 2nd interview', 'noReply', 'interviewing'],
  ['Interviewed - awaiting decision', 'interviewing'],
  ['Rejected on 3 March', 'rejected'],
  ['In Bearbeitung', 'applied'],
  ['Noch keine Rückmeldung', 'applied'],
  ['Einladung zum Vorstellungsgespräch', 'interviewing'],
  ['Absage nach Erstgespräch', 'rejected', 'interviewing'],
  ['Angebot abgelehnt', 'declined', 'offer'],
  ['Candidature envoyée', 'applied'],
  ['Non retenue après entretien', 'rejected', 'interviewing'],
  ['Sans réponse', 'noReply'],
  ['Offre pourvue', 'closed'],
  ['Pendiente de respuesta', 'applied'],
  ['Descartada tras la entrevista', 'rejected', 'interviewing'],
  ['Oferta aceptada', 'accepted', 'offer'],
  ['Oferta guardada', 'saved'],
  ['Offre intéressante', 'saved'],
  ['Offre retirée', 'closed'],
  ['Oferta descartada', 'withdrawn'],
  ['Proposition d’embauche', 'offer'],
  ['Proposition d’entretien', 'interviewing'],
  ['Vertrag erhalten', 'offer'],
  ['Keine Rueckmeldung', 'noReply'],
  ['Absage meinerseits', 'withdrawn'],
  ['Refusé(e)', 'rejected'],
  ['Sin aplicar', 'saved'],
  ['Invitation accepted', 'interviewing'],
  ['Job withdrawn', 'closed'],
  ['Not a fit', 'closed'],
  ['NoResponse', 'noReply'],
  ['ToApply', 'saved'],
  ['No current openings', 'closed'],
  ['Eliminated', 'closed'],
  ['Resume generated', 'saved'],
  ['A enviar', 'saved'],
  ['Evaluar', 'saved'],
  ['Zu prüfen', 'saved'],
  ['À vérifier', 'saved'],
  ['Accepted (counter-offer)', 'accepted', 'offer'],
  ['Rejected - no feedback', 'rejected'],
])('“%s” is wholly understood as %s', (phrase, code, previousStatus?: string) => {
  const { statusFields, isUnderstood } = readStatusPhrase(phrase);
  expect([
    statusFields?.outcome ?? statusFields?.status,
    statusFields?.previousStatus,
    isUnderstood,
  ]).toEqual([code, previousStatus, true]);
});

test('“Pending” beside an empty date of applying is questioned', async () => {
  const { doubts } = await previewRow({ Status: 'Pending', 'Date applied': '' });
  expect(doubts).toEqual(['It has no date of applying. Have you applied?']);
});

test.each(['Open', 'Shortlisted'])(
  '“%s” beside an empty date of applying suggests Saved',
  async (cell) => {
    expect((await previewRow({ Status: cell, 'Date applied': '' })).status).toBe('saved');
  },
);

test('the name of a test under a stage’s heading suggests that stage', async () => {
  const row = await previewRow({ 'Date applied': '2026-03-04', 'Coding challenge': 'HackerRank' });
  expect(row).toMatchObject({ status: 'interviewing', doubts: [expect.stringContaining('guess')] });
});

test('a row whose status is a guess says so', async () => {
  const { doubts } = await previewRow({ Status: 'Interview postponed' });
  expect(doubts).toEqual(['Its status is a guess from “Interview postponed”.']);
});

test.each([
  [{}, { status: 'saved' }],
  [{ 'Date applied': '2026-03-01' }, { status: 'applied' }],
  [{ Status: 'Rejected after interview' }, { outcome: 'rejected', previousStatus: 'interviewing' }],
  [{ Status: 'Rejected, no interview' }, { outcome: 'rejected', previousStatus: 'applied' }],
  [
    { Stage: 'Final round', Outcome: 'Withdrew' },
    { outcome: 'withdrawn', previousStatus: 'interviewing' },
  ],
  [{ Status: 'Not selected for interview' }, { outcome: 'rejected', previousStatus: 'applied' }],
  [{ Applied: '2026-03-01', 'Coding challenge': 'yes' }, { status: 'interviewing' }],
  [{ Stage: 'Not submitted', Decision: 'Pending' }, { status: 'saved' }],
  [
    { 'Applied?': 'Yes', 'Interview?': '✔', 'Offer?': 'No' },
    { status: 'interviewing', notes: [] },
  ],
  [{ 'Applied?': 'Submitted' }, { status: 'applied' }],
  [
    { Applied: '2026-03-01', Rejected: '2026-03-09' },
    { outcome: 'rejected', statusDate: '2026-03-09' },
  ],
  [{ Status: 'Applied', 'Interview date': '2026-03-09' }, { status: 'applied' }],
  [{ Status: 'Applied', 'Next step': 'Interview', State: 'Ohio' }, { status: 'applied' }],
])('%j', async (cells, expected) => {
  expect(await previewRow(cells)).toMatchObject(expected);
});

test('an unknown word is asked about and kept, and one answer covers all its spellings', async () => {
  const sheet = 'Company,Role,Status\nA,Nurse,Parked\nB,Nurse,PARKED \nC,Nurse,Applied';
  const asked = await previewSheet(sheet);
  expect(describeUnknownStatuses(asked)).toContain('“Parked”');
  expect(asked.statusWords).toMatchObject([{ text: 'Parked', count: 2 }, { text: 'Applied' }]);
  expect(asked.applications[0].notes).toEqual([{ text: 'Status: Parked' }]);

  const statusesByWord = new Map([
    [asked.statusWords[0].key, { status: 'closed', outcome: 'withdrawn' }],
  ]);
  const answered = await previewSheet(sheet, { choices: { statusesByWord } });
  expect(describeUnknownStatuses(answered)).toBeUndefined();
  expect(answered.applications.map(({ outcome }) => outcome)).toEqual([
    'withdrawn',
    'withdrawn',
    undefined,
  ]);
});
