import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type { FormAnswers } from '../../types/formAnswer.types';
import type { Letter } from '../../types/letter.types';
import type { Line } from '../../types/line.types';
import { memoizeByIdentity } from '../../utils/memoize';
import { countOf, joinWithConjunction, truncateText } from '../../utils/text';
import { formatRole } from '../applications/formatRole';
import type { Wording } from '../cv/wording';
import { wrapInSection } from '../lines/singleSection';
import type { ReferenceStatus } from './references';
import { buildUsageIndex, getUsageStatus, STATUS_ORDER } from './usageIndex';

const DOCUMENT_KINDS = ['CV', 'letter', 'answer'] as const;
const MAX_QUESTION_LENGTH = 80;

interface IndexedDocument {
  kind: (typeof DOCUMENT_KINDS)[number];
  title: string;
  route: string;
  usageIndex: string;
}

export interface DocumentUsage extends IndexedDocument {
  status: ReferenceStatus;
}

interface Documents {
  applications: readonly Application[];
  cvs: readonly CvSummary[];
  letters: readonly { application: Application; letter: Letter }[];
  formAnswers: readonly FormAnswers[];
}

const indexLines = memoizeByIdentity((lines: Line[]) =>
  buildUsageIndex([wrapInSection('', lines)]),
);

function indexDocuments({ applications, cvs, letters, formAnswers }: Documents): IndexedDocument[] {
  const answersById = new Map(formAnswers.map(({ id, answers }) => [id, answers]));
  return [
    ...cvs.map(({ id, name, usageIndex }) => ({
      kind: 'CV' as const,
      title: name,
      route: `/cvs/${id}`,
      usageIndex,
    })),
    ...letters.map(({ application, letter }) => ({
      kind: 'letter' as const,
      title: `Letter for ${formatRole(application)}`,
      route: `/applications/${application.id}/letter`,
      usageIndex: indexLines(letter.lines),
    })),
    ...applications.flatMap(({ id, employer }) =>
      (answersById.get(id) ?? []).map((answer) => ({
        kind: 'answer' as const,
        title: `${employer}: ${truncateText(answer.question, MAX_QUESTION_LENGTH)}`,
        route: `/applications/${id}/answers/${answer.id}`,
        usageIndex: indexLines(answer.lines),
      })),
    ),
  ];
}

/** The CVs, letters and form answers that print the item `wording`, the most urgent first. */
export function listDocumentUsages(documents: Documents, wording: Wording): DocumentUsage[] {
  return indexDocuments(documents)
    .flatMap((document) => {
      const status = getUsageStatus(document.usageIndex, wording);
      return status ? { ...document, status } : [];
    })
    .sort(
      (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
    );
}

/** For example, `Used in 2 CVs and 1 letter`. */
export function describeUsages(usages: readonly DocumentUsage[]): string {
  const counts = DOCUMENT_KINDS.flatMap((kind) => {
    const count = usages.filter((usage) => usage.kind === kind).length;
    return count > 0 ? countOf(count, kind) : [];
  });
  return `Used in ${joinWithConjunction(counts, 'and')}`;
}
