import type { Language } from '../../types/documentSettings.types';
import { createPhrasePattern } from '../../utils/phrasePatterns';
import { fold } from '../../utils/text';

const ENGLISH = createPhrasePattern(
  'are, became, came, fell, got, grew, has, have, is, rose, was, went, were',
);

/** Verb forms of results that cannot be a participle or a noun. */
const FINITE_VERBS: Record<Language, RegExp> = {
  'en-GB': ENGLISH,
  'en-US': ENGLISH,
  de: createPhrasePattern('ist, sind, (fiel|sank|stieg|wuchs)(en)?, wurden?'),
  fr: createPhrasePattern(
    'est passee?, ont, sont, a (augmente|baisse|diminue|double|ete|progresse)',
  ),
  es: createPhrasePattern(
    '(crec|disminu|sub)(io|ieron|yo|yeron), (aument|baj|mejor|pas)aron, fue(ron)?',
  ),
  it: createPhrasePattern('(e|sono) (cresciut|salit|sces|stat)[aeio], ha, hanno'),
  nl: createPhrasePattern('(daalde|groeide)n?, ging(en)?, is, steeg, stegen, werd(en)?'),
  pt: createPhrasePattern('(aument|pass)(ou|aram), (ca|sub)(iu|iram), cresce(u|ram), foi, foram'),
};

/** After one of these, a verb belongs to another clause. */
const CLAUSE_BREAK = /[,;:(] ?\D| (?:that|which|who|when|where|after|qu[ei]|dont|che|dat|die) /;

/** Whether `text` has its own subject and verb, as in `Missed deliveries fell by 20%`. */
export function isWholeSentence(text: string, language: Language): boolean {
  const [mainClause = ''] = fold(text).split(CLAUSE_BREAK, 1);
  return mainClause.search(FINITE_VERBS[language]) > 0;
}
