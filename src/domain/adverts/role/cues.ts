// Written patterns, for wording that the corpus shows too rarely. The choosers use them as features.
import { fold } from '@/utils/text';
import { endsInLegalForm, namesJob } from '../../importing/career/cv/vocabulary';
import { listFeatures } from '../../models/features';
import type { Mention, Phrase, RoleCandidate, RoleField } from './role.types';
import { GENDER_ENDING, GENDER_MARKER, splitTokens } from './tokens';

const SKILL_PREFIX =
  /experien|erfahrung|ausbildung|abschluss|degree|knowledge|conocimiento|kenntnis|maitrise|diplom|licensure|certification/;
/** These match the folded text before a mention. The first match counts. */
const PREFIXES: Record<RoleField, [name: string, pattern: RegExp][]> = {
  title: Object.entries({
    role: /(?:^al?s|^como|\ben tant qu.|\bjoin\b.{0,30} as|\b(?:poste|puesto|cargo) de|\b(?:role|position|post) of) ?(?:an? |the |our )?$/,
    hiring:
      /\b(?:looking for|seek(?:s|ing)|hiring|recruiting|recherch\w+|recrut(?:e|ons)|busca\w*|incorporar|selecciona\w*|suchen|sucht)\b[^.]{0,35}$/,
    skill: SKILL_PREFIX,
    colleague: /\b(?:report\w*|rattach\w*|with|avec|by|par|por|sous|under)\b[^,:]{0,25}$/,
  }),
  employer: Object.entries({
    employer:
      /(?:^(?:at|bei|en|about|why|who is)|\b(?:chez|join|joining|rejoindre|rejoignez|societe|groupe|welcome to|(?:team|mission|working|here) at)) (?:the )?$/,
    skill: SKILL_PREFIX,
  }),
};
const SECTION_HEADING =
  /^(?:(?:our|your|ta|ton|tes|tus?|[vn]os|[vn]otre|deine?|unsere?|ihre?|que|abgeschlossene) |(?:l.entreprise|requisitos|vorteile|home|client|buscamos)$)/;
const GENERIC_TOKEN_TYPE = /legal|organisation|school|department|function|symbol/;

/** Returns what the words before a mention say of it. */
export function classifyPrefix({ line, phrase }: Mention, field: RoleField): string {
  if (!phrase.before[0]) return 'none';
  const prefix = fold(line.text.split(phrase.text, 1)[0] ?? '');
  const [name] = PREFIXES[field].find(([, pattern]) => pattern.test(prefix)) ?? [];
  return name ?? (isSubject(phrase) ? 'subject' : 'other');
}

/** `The Baker will`, `Als Bäcker bist du`. */
function isSubject({ before, after }: Phrase): boolean {
  const verb = before[0] === 'the' ? /^(?:will|position|role|\w+s) / : / (?:du|sie)$/;
  return verb.test(after.join(' '));
}

/** `Foundation Trust`, `Inc.` */
function isGenericName(text: string): boolean {
  return splitTokens(text).every(({ type }) => GENERIC_TOKEN_TYPE.test(type));
}

function hasJobWord(text: string): boolean {
  return namesJob(text) || GENDER_MARKER.test(text) || GENDER_ENDING.test(text);
}

export function listWordingCues(text: string): string[] {
  return listFeatures({
    jobWord: hasJobWord(text),
    legalForm: text.includes(' ') && endsInLegalForm(text),
    genericName: isGenericName(text),
    sectionHeading: SECTION_HEADING.test(fold(text)),
  });
}

/** Rules out what a chooser settles for when an advert states no value: a colleague, or `Trust`. */
export function isPlausible({ text, mentions }: RoleCandidate, field: RoleField): boolean {
  if (field === 'title')
    return mentions.some((mention) => classifyPrefix(mention, field) !== 'colleague');
  const isAcronym = /^[A-Z]{2,3}$/.test(text);
  return isAcronym || !isGenericName(text);
}
