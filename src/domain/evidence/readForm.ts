import * as v from 'valibot';
import {
  createFieldPath,
  EVIDENCE_LIMITS,
  evidenceFieldsSchema,
  fieldSchemas,
  type Evidence,
  type EvidenceKind,
} from '../../types/evidence.types';
import { today } from '../../utils/days';
import { truncateText } from '../../utils/text';
import {
  listStoredNames,
  isNamedKind,
  type EvidenceEntry,
  type EvidenceForm,
} from './evidenceForm';
import { resolveGroupName } from './groups';
import { filterNewNames, splitNames } from './nameLists';
import { findDateErrors, isOngoingWord } from './typedDates';

const MOST_NAMES_AT_ONCE = 200;

function getNamesError(
  kind: EvidenceKind,
  typed: string[],
  newNames: string[],
): string | undefined {
  const overlongName = typed.find((name) => name.length > EVIDENCE_LIMITS.name);
  if (overlongName && typed.length > 1) {
    return `“${truncateText(overlongName, 20)}” is longer than ${EVIDENCE_LIMITS.name} characters.`;
  }
  if (newNames.length > MOST_NAMES_AT_ONCE) return `Add at most ${MOST_NAMES_AT_ONCE} at a time.`;
  if (typed.length === 0 || newNames.length > 0) return undefined;
  return `You already have ${typed.length > 1 ? `these ${kind}s` : `this ${kind}`}.`;
}

/** A row left empty is no achievement. */
const typedAchievementSchema = v.pipe(
  v.object({ text: v.string(), metric: v.string() }),
  v.transform((row): unknown =>
    (row.text + row.metric).trim() ? { ...row, kind: 'achievement' } : undefined,
  ),
  v.optional(fieldSchemas.achievement),
);
const typedAchievementsSchema = v.object({ achievements: v.array(typedAchievementSchema) });

type Problem = Pick<v.BaseIssue<unknown>, 'message' | 'path'>;

interface Setting {
  /** All the evidence but the item being edited. */
  others: readonly Evidence[];
  isNew: boolean;
}

/** A current job has no end date, and "Present" as its end date makes a job current. */
function resolveOngoing(form: EvidenceForm): EvidenceForm {
  const isCurrent = form.kind === 'experience' && (form.current || isOngoingWord(form.endDate));
  return isCurrent ? { ...form, current: true, endDate: '' } : form;
}

/** Leaves out defaults, and the fields that the form hides for a language or for another skill. */
function getApplicableFields({
  kind,
  category,
  level,
  group,
  proficiency,
  ...form
}: EvidenceForm): object {
  const isLanguage = kind === 'skill' && form.isLanguage;
  return {
    category: category === 'work' ? undefined : category,
    isLanguage: isLanguage || undefined,
    level: isLanguage ? undefined : level || undefined,
    group: isLanguage ? undefined : group,
    proficiency: isLanguage ? proficiency : undefined,
  };
}

/** All that is valid in the form, and what is wrong with the rest. */
export function readForm(
  form: EvidenceForm,
  { others, isNew }: Setting,
): { entry: EvidenceEntry; problems: Problem[] } {
  const { kind } = form;
  const typed = isNamedKind(kind) && isNew ? splitNames(form.name) : [form.name];
  const newNames = isNamedKind(kind) ? filterNewNames(typed, listStoredNames(kind, others)) : typed;
  const message = getNamesError(kind, typed, newNames);
  if (message) {
    const path = createFieldPath(form, 'name');
    return { entry: { items: [], achievements: [] }, problems: [{ message, path }] };
  }

  const dated = resolveOngoing(form);
  const shared = {
    ...dated,
    ...getApplicableFields({ ...form, group: resolveGroupName(form.group, others) }),
  };
  const dateProblems = Object.entries(findDateErrors(dated, today())).map(
    ([field, dateMessage]): Problem => ({
      message: dateMessage,
      path: createFieldPath(form, field),
    }),
  );
  const items = (newNames.length > 0 ? newNames : ['']).map((name) =>
    v.safeParse(evidenceFieldsSchema, { ...shared, name }),
  );
  const rows = v.safeParse(
    typedAchievementsSchema,
    kind === 'experience' ? form : { achievements: [] },
  );
  return {
    entry: {
      items: items.flatMap((item) => (item.success ? [item.output] : [])),
      achievements: rows.success ? rows.output.achievements.filter((row) => row !== undefined) : [],
    },
    problems: [
      ...dateProblems,
      ...[...items, rows].flatMap(({ issues }): Problem[] => issues ?? []),
    ],
  };
}

export function createEvidenceFormSchema(
  setting: Setting,
): v.GenericSchema<EvidenceForm, EvidenceEntry> {
  return v.pipe(
    v.custom<EvidenceForm>(Boolean),
    v.rawTransform(({ dataset, addIssue }) => {
      const { entry, problems } = readForm(dataset.value, setting);
      for (const { message, path } of problems) addIssue({ message, path });
      return entry;
    }),
  );
}
