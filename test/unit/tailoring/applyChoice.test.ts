import { describe, expect, it } from 'vitest';
import { getLineSources } from '@/domain/cv/wording';
import { losesEditedText } from '@/domain/tailoring/applyChoice';
import { ORIGINAL } from '../../fixtures/tailoring';
import { ACCEPT, KEEP, startReview } from './reviewSession';

const REPORTS = '• Wrote SQL reports to speed up month end';
const JOB = `${REPORTS}\n• Coached 4 new starters`;

const getEvidenceIds = ({ section }) =>
  section.lines.map(({ sources }) => sources?.map(({ evidenceId }) => evidenceId));

const editLine = (session, pattern, fields) =>
  session.editLines((lines) =>
    lines.map((line) => (pattern.test(line.text) ? { ...line, ...fields } : line)),
  );

describe('an accepted suggestion', () => {
  it('keeps each line’s id and evidence', () => {
    const session = startReview('job', JOB);
    const [training, reports] = session.section.lines;
    session.decide(ACCEPT);
    expect(session.section.lines).toMatchObject(
      [reports, training].map(({ id, sources }) => ({ id, sources, isSuggested: true })),
    );
  });

  it('links a merged line to the evidence of both originals', () => {
    const session = startReview(
      'job',
      '• Wrote SQL reports for month end and trained 4 new starters',
    );
    session.decide(ACCEPT);
    expect(getEvidenceIds(session).flat().sort()).toEqual(['reports', 'training']);
  });

  it('links a summary to the achievement that it quotes', () => {
    const session = startReview('summary', `${ORIGINAL.summary} Trained 4 new starters.`);
    session.decide(ACCEPT);
    expect(getEvidenceIds(session)).toEqual([['profile', 'training']]);
  });

  it.each([
    ['a reworded line', JOB, 'e1', `${REPORTS}\n• Trained 4 new starters`],
    ['a removal', REPORTS, 'r0', `• Trained 4 new starters\n${REPORTS}`],
    ['a new line', `${ORIGINAL.job}\n• Chaired meetings`, 'e2', ORIGINAL.job],
  ])('can leave out %s', (_, body, editId, expectedBody) => {
    const session = startReview('job', body);
    session.decide({ ...ACCEPT, excludedEditIds: [editId] });
    expect(session.getBody()).toBe(expectedBody);
  });

  it('is reversed exactly by Keep original', () => {
    const session = startReview('job', `${REPORTS}\n• Chaired meetings`);
    const { lines } = session.section;
    session.decide(ACCEPT);
    session.decide(KEEP);
    expect(session.section.lines).toEqual(lines);
  });

  it.each([
    ['added', (lines) => [...lines, { id: 'new', kind: 'bullet', text: 'Mine' }], `${JOB}\n• Mine`],
    ['deleted', (lines) => lines.slice(1), REPORTS],
    ['hidden', ([first, second]) => [{ ...first, hidden: true }, second], REPORTS],
  ])('respects a line that the user has since %s', (_, change, expectedBody) => {
    const session = startReview('job', JOB);
    session.editLines(change);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(expectedBody);
  });

  it.each([
    [ACCEPT, true],
    [KEEP, false],
  ])('with the choice %j, losing a retyped line is %s', (choice, expected) => {
    const session = startReview('job', JOB);
    editLine(session, /Trained/, { text: 'Trained 4 apprentices' });
    const card = session.getCard();
    session.decide(choice);
    expect(losesEditedText(card, session.section.lines)).toBe(expected);
  });
});

describe('a card that was made before a correction', () => {
  function correctTraining(session) {
    const item = {
      ...session.evidence.find(({ id }) => id === 'training'),
      text: 'Trained 2 new starters',
    };
    session.evidence = session.evidence.map((other) => (other.id === item.id ? item : other));
    editLine(session, /4 new starters/, { text: item.text, sources: getLineSources(item) });
  }

  it('does not bring the old figure back into a bullet', () => {
    const session = startReview('job', JOB);
    correctTraining(session);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(`${REPORTS}\n• Trained 2 new starters`);
  });

  it('does not bring the old figure back by moving its line', () => {
    const session = startReview('job', `${REPORTS}\n• Trained 4 new starters`);
    correctTraining(session);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(`${REPORTS}\n• Trained 2 new starters`);
  });

  it('does not put the old figure into the summary', () => {
    const session = startReview(
      'summary',
      `${ORIGINAL.summary} Writes SQL. Trained 4 new starters.`,
    );
    correctTraining(session);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(`${ORIGINAL.summary} Writes SQL.`);
  });

  it.each([ACCEPT, { decision: 'custom', customText: '• Taught 4 new starters' }])(
    'does not bring the old figure back when %j is changed to Keep original',
    (choice) => {
      const session = startReview('job', JOB);
      session.decide(choice);
      correctTraining(session);
      session.decide(KEEP);
      expect(session.getBody()).toBe(ORIGINAL.job.replace('4', '2'));
    },
  );
});

describe('own wording', () => {
  it('keeps the evidence of the line that it rewords', () => {
    const session = startReview('job', JOB);
    session.decide({
      decision: 'custom',
      customText: '- Built SQL reports\n- Taught 4 new starters',
    });
    expect(getEvidenceIds(session)).toEqual([['reports'], ['training']]);
  });

  it('is replaced by a later Accept', () => {
    const session = startReview('job', JOB);
    session.decide({ decision: 'custom', customText: 'Something else entirely' });
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(JOB);
  });
});
