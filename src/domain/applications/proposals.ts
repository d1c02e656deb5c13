import { ADVERT_FIELDS, type Advert, type AdvertDetails } from '../../types/advert.types';
import { filledLines, fold } from '../../utils/text';
import { formatRequirementsText } from './requirementsText';

const LIST_FIELDS = ['requirements', 'desirableRequirements'] as const;

type ProposedValues = AdvertDetails & Record<(typeof LIST_FIELDS)[number], string>;

export interface Proposals {
  /** The last advert that was read. What it gave and the form now lacks, the user deleted. */
  advert?: Advert;
  /** What was written to the form. It follows the advert for as long as the user leaves it alone. */
  filledDetails: AdvertDetails;
  filledLines: readonly string[];
}

export const NO_PROPOSALS: Proposals = { filledDetails: {}, filledLines: [] };

function proposeDetails(values: AdvertDetails, previous: Proposals, advert: Advert): AdvertDetails {
  const entries = ADVERT_FIELDS.flatMap((field) => {
    const current = values[field] ?? '';
    const proposed = advert.details[field] ?? '';
    const isUntouched = current !== '' && current === previous.filledDetails[field];
    const isNew = current === '' && proposed !== (previous.advert?.details[field] ?? '');
    if (!isUntouched && !isNew) return [];
    // A link is often pasted first, and the text of its page afterwards.
    return [[field, field === 'url' ? proposed || current : proposed]];
  });
  return Object.fromEntries(entries) as AdvertDetails;
}

/** Returns the form's values after `advert` was read. What the user typed never changes. */
export function applyProposals(
  values: ProposedValues,
  previous: Proposals,
  advert: Advert,
): { values: ProposedValues; proposals: Proposals } {
  const isKept = (line: string): boolean =>
    advert.requirements.includes(line) || !previous.filledLines.includes(line);
  const keptLines = LIST_FIELDS.flatMap((field) => filledLines(values[field])).filter(isKept);
  const knownKeys = new Set([...keptLines, ...(previous.advert?.requirements ?? [])].map(fold));
  const newLines = advert.requirements.filter((line) => !knownKeys.has(fold(line)));

  const updateList = (text: string, isDesirable: boolean): string => {
    const lines = filledLines(text);
    const addedLines = newLines.filter(
      (line) => advert.desirableRequirements.includes(line) === isDesirable,
    );
    const isUnchanged = addedLines.length === 0 && lines.every(isKept);
    return isUnchanged ? text : formatRequirementsText([...lines.filter(isKept), ...addedLines]);
  };

  const filledDetails = proposeDetails(values, previous, advert);
  return {
    values: {
      ...filledDetails,
      requirements: updateList(values.requirements, false),
      desirableRequirements: updateList(values.desirableRequirements, true),
    },
    proposals: {
      advert,
      filledDetails,
      filledLines: [
        ...previous.filledLines.filter((line) => keptLines.includes(line)),
        ...newLines,
      ],
    },
  };
}
