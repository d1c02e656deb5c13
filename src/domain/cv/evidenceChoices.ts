import { EVIDENCE_KINDS, type Evidence, type EvidenceKind } from '../../types/evidence.types';
import { getSources } from '../lines/lineSources';
import { buildSections } from './buildSections';

export interface Choice {
  item: Evidence;
  /** The item and, for a job, its achievements, which are ticked with it. */
  ids: string[];
  underJob: boolean;
}

export interface ChoiceGroup {
  kind: EvidenceKind;
  choices: Choice[];
}

/** Evidence to pick from, in the order in which a CV would have it. */
export function listEvidenceChoices(evidence: readonly Evidence[]): ChoiceGroup[] {
  const byId = new Map(evidence.map((item) => [item.id, item]));
  const sections = buildSections(undefined, evidence).map(({ entrySource, lines }) => {
    const sources = [...(entrySource ? [entrySource] : []), ...getSources(lines)];
    return [...new Set(sources.flatMap(({ evidenceId }) => byId.get(evidenceId) ?? []))];
  });
  return EVIDENCE_KINDS.map((kind) => ({
    kind,
    choices: sections
      .filter(([first]) => first?.kind === kind)
      .flatMap((items) =>
        items.map((item) => ({
          item,
          ids: item.kind === 'experience' ? items.map(({ id }) => id) : [item.id],
          underJob: item.kind !== kind,
        })),
      ),
  })).filter(({ choices }) => choices.length > 0);
}

export function toggleIds(
  ids: readonly string[],
  changed: readonly string[],
  present: boolean,
): string[] {
  const toggled = new Set(changed);
  return [...ids.filter((id) => !toggled.has(id)), ...(present ? changed : [])];
}
