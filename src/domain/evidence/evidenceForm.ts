import type {
  Evidence,
  EvidenceFields,
  EvidenceFieldsOf,
  EvidenceKind,
  ExperienceCategory,
} from '../../types/evidence.types';
import { formatMonth } from '../../utils/months';

export const BLANK_ACHIEVEMENT = { text: '', metric: '' };

const BLANK_FIELDS = {
  title: '',
  employer: '',
  location: '',
  startDate: '',
  endDate: '',
  current: false,
  summary: '',
  ...BLANK_ACHIEVEMENT,
  experienceId: '',
  qualification: '',
  field: '',
  institution: '',
  grade: '',
  name: '',
  provider: '',
  completedDate: '',
  level: '',
  yearsUsed: '',
  group: '',
  isLanguage: false,
  proficiency: '',
};

/** The fields of all six kinds as they are typed, so that a change of kind loses no text. */
export type EvidenceForm = typeof BLANK_FIELDS & {
  kind: EvidenceKind;
  category: ExperienceCategory;
  /** New achievements typed under an experience. */
  achievements: (typeof BLANK_ACHIEVEMENT)[];
};

export interface EvidenceEntry {
  /** One item, or one for each new name in a list of skills or tools. */
  items: EvidenceFields[];
  achievements: EvidenceFieldsOf<'achievement'>[];
}

export function createBlankForm(given: Partial<EvidenceForm>): EvidenceForm {
  const stated = Object.entries(given).filter(([, value]) => value !== undefined);
  return {
    ...BLANK_FIELDS,
    kind: 'achievement',
    category: 'work',
    achievements: [],
    ...Object.fromEntries(stated),
  };
}

export function getFormValues(item: Evidence): EvidenceForm {
  const typed = Object.entries(item)
    .filter(([name]) => name in BLANK_FIELDS || name === 'category')
    .map(([name, value]): [string, unknown] => {
      if (typeof value === 'number') return [name, String(value)];
      return [
        name,
        typeof value === 'string' && name.endsWith('Date') ? formatMonth(value) : value,
      ];
    });
  return createBlankForm({ ...Object.fromEntries(typed), kind: item.kind });
}

export function isNamedKind(kind: EvidenceKind): kind is 'skill' | 'tool' {
  return kind === 'skill' || kind === 'tool';
}

export function listStoredNames(kind: EvidenceKind, evidence: readonly Evidence[]): string[] {
  return evidence.flatMap((item) => (item.kind === kind && 'name' in item ? [item.name] : []));
}
