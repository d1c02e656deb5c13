// What a form's question is about, apart from the way in which it asks.
import { memoizeByText } from '../../utils/memoize';
import { createPhrasePattern, createExactPattern } from '../../utils/phrasePatterns';
import { fold } from '../../utils/text';
import { getKeywordStems } from '../fit/stemOverlap';

const FRAMING_WORD = createExactPattern(
  `please, briefly, tell, describe, explain, outline, give, provide, share, detail*, demonstrat*,
  example*, occasion*, situation*, outcome, happened, approach*, experience*, word*, character*, max*,
  role, job, post, position, company, work*, want, us, here, bitte, beschreib*, nenn*, erlauter*,
  beispiel*, decriv*, donnez, expliquez, exemple*, describa, explique, ejemplo*, situacion`,
);
const FRAMING_PHRASE = /\ba time\b|\(?\b\d[\d,]* (?:words|characters)\)?/gi;

/** The questions that most forms ask, in words that need not overlap. */
const STOCK_QUESTIONS = Object.entries({
  motivation: `why ~ (want|interest*|appl*|like|join|choos*|us|this), what ~ (attract*|interest*|excit*|appeal*|draws|motivat*),
    reason* for appl*, motivation, warum, pourquoi, por que, perche, waarom`,
  suitability: `why should, strength*, good (fit|match), suitab*, (best|right) (person|candidate), you bring, starken`,
  weakness: `weakness*, area* (for|of) (development|improvement), schwache*, defaut*, debilidad*`,
  mistake: `mistake*, fail*, went wrong, setback*, fehler, echec, erreur`,
  conflict: `conflict*, disagree*, (difficult|angry|upset|unhappy) (colleague|customer|client|person|patient|parent|stakeholder|conversation)*, konflikt*, conflit*`,
  achievement: `proud*, achievement*, accomplish*, erfolg*, reussite, logro*`,
  pressure: `pressure, deadline*, prioriti*, competing, workload, stress*`,
  goals: `(five|ten) years, career (goal|plan|aspiration|ambition)*, long.term`,
  pay: `salary, compensation, pay expectation*, gehalt*, salaire, salari*`,
  availability: `notice period, start date, when ~ start, availability, kundigungsfrist, eintritt*, disponibili*`,
  permit: `right to work, visa, sponsorship, work permit, (authori[sz]ed|eligible) to work`,
}).map(([topic, phrases]) => ({ topic, pattern: createPhrasePattern(phrases) }));

/** Returns `question` without the words that any question may have. */
export function getQuestionSubject(question: string): string {
  return question
    .replace(FRAMING_PHRASE, '')
    .replace(/\p{L}+/gu, (word) => (FRAMING_WORD.test(fold(word)) ? '' : word));
}

export const getQuestionTopics = memoizeByText(
  (question) => ({
    stems: getKeywordStems(getQuestionSubject(question)),
    stockTopics: STOCK_QUESTIONS.filter(({ pattern }) => pattern.test(fold(question))).map(
      ({ topic }) => topic,
    ),
  }),
  5000,
);
