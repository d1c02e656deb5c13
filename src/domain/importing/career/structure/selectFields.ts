import { scoreLabels, type Model } from '@/domain/models/model';
import { computeSoftmax } from '@/domain/models/vectors';
import { haveOverlap } from './candidates';
import { combineChoices } from './combineChoices';
import { createCandidateDescriber } from './features/fieldFeatures';
import { scoreOrganisationPrior } from './organisationPriors';
import { ENTRY_FIELDS, type Choice, type Entry, type Field } from './types';

export interface ParsedEntry extends Entry {
  fields: Partial<Record<Field, Choice>>;
  /** Every candidate for each field, likeliest first. */
  alternatives: Partial<Record<Field, Choice[]>>;
}

function findProvenChoice({ lines }: Entry, field: Field): Choice | undefined {
  const line = lines.find(({ provenField }) => provenField === field);
  if (line) return { ranges: [{ line, first: 0, last: line.tokens.length - 1 }], probability: 1 };
  const isInherited = field === 'organisation' && lines[0]?.provenField === 'title';
  return isInherited ? { ranges: [], isInherited, probability: 1 } : undefined;
}

/** Selects the fields of `entries`, which are consecutive and of one kind. */
export function selectFields(entries: readonly Entry[], model: Model): ParsedEntry[] {
  const describeCandidates = createCandidateDescriber(entries);
  return entries.map((entry, index) => {
    const names: Field[] = ENTRY_FIELDS[entry.kind];
    const choiceLists = names.map((field) => {
      const proven = findProvenChoice(entry, field);
      if (proven) return [proven];
      const candidates = describeCandidates(index, field);
      const probabilities = computeSoftmax(
        candidates.map(
          (candidate) =>
            (scoreLabels(model, candidate.features)[0] ?? 0) +
            (field === 'organisation' ? scoreOrganisationPrior(candidate) : 0),
        ),
      );
      return candidates.map(({ ranges, isInherited }, rank) => ({
        ranges,
        isInherited,
        probability: probabilities[rank] ?? 0,
      }));
    });
    const choices = combineChoices(choiceLists);
    return {
      ...entry,
      fields: Object.fromEntries(names.map((field, position) => [field, choices[position]])),
      alternatives: Object.fromEntries(
        names.map((field, position) => [field, choiceLists[position]]),
      ),
    };
  });
}

/** Returns the probability of the selected values of two fields, among those that share no word. */
export function getConfidence(
  { fields, alternatives }: ParsedEntry,
  first: Field,
  second: Field,
): number {
  let total = 0;
  for (const choice of alternatives[first] ?? [])
    for (const other of alternatives[second] ?? [])
      if (!haveOverlap(choice, other)) total += choice.probability * other.probability;
  return ((fields[first]?.probability ?? 0) * (fields[second]?.probability ?? 0)) / total;
}
