import type { CvSection } from '../../types/cv.types';
import type { EvidenceFields } from '../../types/evidence.types';
import type { Line, LineSource } from '../../types/line.types';
import { fold } from '../../utils/text';
import { isExperienceKind } from '../cv/buildSections';
import type { Wordings } from '../cv/wording';
import { getMainSources, getSources } from './lineSources';

/** The parts of a section that typing in its lines does not change. */
export type LineSection = Pick<CvSection, 'key' | 'kind' | 'entrySource'>;

const NAME_WITH_LEVEL = /^(.+?) \((.+)\)$/;

/** Whether `line` says something that rests on no evidence. */
export function isUnlinked(line: Line): boolean {
  return line.text.trim() !== '' && getMainSources(line).length === 0;
}

/** The evidence that already reads as `text`, whatever its case. */
export function findSourceByText(wordings: Wordings, text: string): LineSource | undefined {
  const foldedText = fold(text.trim());
  return [...wordings.values()]
    .flatMap(({ lines }) => getSources(lines))
    .find((source) => fold(source.text) === foldedText);
}

/** The item that `line` becomes when it is saved as evidence. It still has to be validated. */
export function buildEvidenceFields(
  { kind, entrySource }: LineSection,
  line: Pick<Line, 'text' | 'group'>,
  wordings: Wordings,
): EvidenceFields {
  const text = line.text.trim();
  if (kind === 'skills') return { kind: 'skill', name: text, group: line.group };
  if (kind === 'tools') return { kind: 'tool', name: text, group: line.group };
  if (kind === 'courses') return { kind: 'course', name: text };
  if (kind === 'languages') {
    const [, name = text, proficiency] = NAME_WITH_LEVEL.exec(text) ?? [];
    return { kind: 'skill', name, proficiency, isLanguage: true };
  }
  const job =
    isExperienceKind(kind) && entrySource ? wordings.get(entrySource.evidenceId) : undefined;
  return { kind: 'achievement', text, experienceId: job?.evidenceId };
}
