import type { SectionBrief, TailorBrief } from '../../functions/src/ai/model/aiModel';
import { bulletLine } from '../../src/domain/cv/body';
import type { EvidenceKind } from '../../src/types/evidence.types';
import { relevanceTo } from './relevance';
import type { Relevance } from './relevance';

const BULLET_LIST = /^[•*-] .*(?:\n[•*-] .*)*/gm;
const PLAINER_WORDS: [RegExp, string][] = [
  [/\bin order to\b/g, 'to'],
  [/\butili[sz]ed\b/g, 'used'],
  [/\bUtili[sz]ed\b/g, 'Used'],
  [/ successfully\b/g, ''],
  [/\ba number of\b/g, 'several'],
  [/\bon a (daily|weekly|monthly) basis\b/g, '$1'],
];

function withoutStop(text: string): string {
  return text.replace(/\.$/, '');
}

function summaryFor(
  { evidence, sections }: TailorBrief,
  body: string,
  { pick }: Relevance,
): string {
  const unsaid = (...kinds: EvidenceKind[]): string[] =>
    pick(
      evidence.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => withoutStop(text)),
    ).filter((text) => !body.toLowerCase().includes(text.toLowerCase()));
  const skills = unsaid('skill', 'tool').slice(0, 3);
  const sentences = [
    withoutStop(body.trim()) || sections.find(({ kind }) => kind === 'job')?.title,
    skills.length > 0 && `Skills include ${new Intl.ListFormat('en-GB').format(skills)}`,
    unsaid('achievement')[0],
  ];
  return sentences.flatMap((sentence) => (sentence ? [`${sentence}.`] : [])).join(' ');
}

function guidedBody(
  { evidence }: TailorBrief,
  section: SectionBrief,
  { pick, rank }: Relevance,
): string {
  const { kind, title, body } = section;
  if (kind === 'skills' || kind === 'tools')
    return body.includes('\n') ? body : rank(body.split(', ')).join(', ');

  const plain = (text: string): string =>
    PLAINER_WORDS.reduce((sofar, [from, to]) => sofar.replace(from, to), text);
  const missing = evidence
    .filter(({ job }) => job === title)
    .map(({ text }) => plain(text))
    .filter((text) => !plain(body).includes(withoutStop(text)));
  return [plain(body), ...pick(missing).slice(0, 2).map(bulletLine)].join('\n').trim();
}

export function standInRewrites(brief: TailorBrief): Pick<SectionBrief, 'ref' | 'body'>[] {
  const { title, requirements, posting } = brief.role;
  const relevance = relevanceTo([title, requirements.join('\n') || posting].join('\n'));

  function rewrite(section: SectionBrief): string {
    if (section.kind === 'summary') return summaryFor(brief, section.body, relevance);
    const body = brief.task === 'guided' ? guidedBody(brief, section, relevance) : section.body;
    return body.replace(BULLET_LIST, (list) => relevance.rank(list.split('\n')).join('\n'));
  }

  return brief.sections.flatMap((section) => {
    const body = rewrite(section);
    return body === section.body ? [] : [{ ref: section.ref, body }];
  });
}
