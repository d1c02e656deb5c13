import * as v from 'valibot';
import {
  evidenceFieldsSchema,
  type Evidence,
  type EvidenceFields,
} from '../../../../types/evidence.types';
import type { Profile, ProfileFields } from '../../../../types/profile.types';
import type { Career } from '../career';
import { importedId, likenessKey } from './identity';
import { itemNeeds, profileNeeds } from './needs';
import { profileAfterImport } from './profileAfterImport';

export interface PreviewItem {
  /** The id that it is saved under. An achievement's `experienceId` is its job's. */
  id: string;
  fields: EvidenceFields;
  ticked: boolean;
  /** What must be filled in or mended before it can be ticked. */
  needs?: string;
  /** The saved item that this one seems to repeat. */
  twinId?: string;
}

export interface CareerPreview {
  /** The profile as it would be saved. Absent when the file adds nothing to it. */
  profile?: { fields: ProfileFields; ticked: boolean; needs?: string };
  items: PreviewItem[];
  unplaced: string[];
  problems: string[];
}

export interface HeldCareer {
  profile?: Profile;
  evidence: readonly Evidence[];
}

type ItemMaker = (fields: EvidenceFields, job?: PreviewItem) => PreviewItem;

/** What tells two findings apart: more than their likeness, as two stints in one year show. */
function sourceKey(fields: EvidenceFields): string {
  const dates = 'startDate' in fields ? `${fields.startDate}/${fields.endDate ?? ''}` : '';
  const provider = fields.kind === 'course' ? `${fields.provider}/${fields.completedDate}` : '';
  return likenessKey(fields) + dates + provider;
}

/** Checks found items, and compares them with those that are saved. */
export function itemMaker(evidence: readonly Evidence[]): ItemMaker {
  const heldIds = new Set(evidence.map(({ id }) => id));
  const idsByLikeness = new Map(
    evidence.flatMap((item): [string, string][] => [
      [likenessKey(item), item.id],
      [likenessKey(item.kind === 'achievement' ? { ...item, metric: undefined } : item), item.id],
    ]),
  );
  return (found, job) => {
    const checked = v.safeParse(evidenceFieldsSchema, found);
    const fields = checked.success ? checked.output : found;
    const asHeld =
      fields.kind === 'achievement' ? { ...fields, experienceId: job?.twinId ?? job?.id } : fields;
    const firstId = importedId(sourceKey(asHeld));
    const twinId = heldIds.has(firstId) ? firstId : idsByLikeness.get(likenessKey(asHeld));
    let id = firstId;
    while (heldIds.has(id)) id = importedId(id);
    const needs = itemNeeds(fields);
    return {
      id,
      fields,
      needs,
      twinId,
      ticked: !needs && !twinId && (!job?.needs || job.twinId !== undefined),
    };
  };
}

export function previewProfile(fields: ProfileFields): CareerPreview['profile'] {
  const needs = profileNeeds(fields);
  return { fields, needs, ticked: !needs };
}

/** Everything starts ticked, but for likely duplicates and what lacks a required fact. */
export function previewCareer(career: Career, held: HeldCareer): CareerPreview {
  const makeItem = itemMaker(held.evidence);
  const items = new Map<string, PreviewItem>();
  for (const { bullets = [], ...fields } of career.findings) {
    const job = makeItem(fields);
    const achievements = bullets.map((text) =>
      makeItem({ kind: 'achievement', experienceId: job.id, text }, job),
    );
    for (const item of [job, ...achievements]) if (!items.has(item.id)) items.set(item.id, item);
  }
  const { fields, passedOver } = profileAfterImport(held.profile, career.profile);
  return {
    profile: fields && previewProfile(fields),
    items: [...items.values()],
    unplaced: [...new Set([...passedOver, ...career.unplaced])],
    problems: career.problems,
  };
}
