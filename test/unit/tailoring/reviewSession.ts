import { getBody } from '@/domain/lines/lineText';
import { createDecision } from '@/domain/tailoring/decisions';
import { createReview } from '@/domain/tailoring/review';
import { baseCv, evidence, screenAnswer } from '../../fixtures/tailoring';

export const RUN = { id: 'run', state: 'ready' };
export const ACCEPT = { decision: 'accepted', excludedEditIds: [] };
export const KEEP = { decision: 'kept' };

/** One section and its suggestion, which each call of `decide` or `editLines` updates. */
export function createSession(section, suggestion) {
  const session = {
    section,
    suggestion,
    evidence,
    getBody: () => getBody(session.section.lines),
    getCard: () => createReview([session.section], RUN, [session.suggestion]).cards[0],
    editLines(change) {
      session.section = { ...session.section, lines: change(session.section.lines) };
    },
    decide(requestedChoice) {
      const { choice, lines } = createDecision(
        session.getCard(),
        requestedChoice,
        session.evidence,
      );
      session.suggestion = { ...session.suggestion, ...choice };
      session.editLines(() => lines);
    },
  };
  return session;
}

export function startReview(key, body) {
  const section = baseCv.sections.find((candidate) => candidate.key === key);
  return createSession(section, screenAnswer(key, body).suggestions[0]);
}
