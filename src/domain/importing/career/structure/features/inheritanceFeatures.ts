import { listFeatures } from '@/domain/models/features';
import { getProbability, type Draft } from '../candidates';
import { ENTRY_FIELDS, type Candidate, type Entry, type Field } from '../types';

function startsWithin(entry: Entry, head: Entry | undefined): boolean {
  const [period, outer] = [entry, head].map(
    (item) => item?.lines.find(({ isDateLine }) => isDateLine)?.period,
  );
  const year = parseInt(period?.start ?? '');
  return (
    year >= parseInt(outer?.start ?? '') &&
    (outer?.current === true || year < parseInt(outer?.end ?? ''))
  );
}

/** Describes whether an `earlier` entry heads `draft`, as an employer heads each of its roles. */
export function describeInheritance(draft: Draft, earlier: readonly Draft[]): string[] {
  const [role = 'title'] = ENTRY_FIELDS[draft.kind];
  const getBest = (entry: Draft | undefined, field: Field): Candidate | undefined =>
    entry?.candidates
      .get(field)
      ?.find((candidate, rank) => rank === 0 && getProbability(candidate, field) > 0.4);
  const heads = earlier.filter((entry) => getBest(entry, 'organisation'));
  // An organisation beside a title can be the department of a role under an earlier head.
  const head =
    heads.findLast(
      (entry) =>
        getBest(entry, 'organisation')?.ranges[0]?.line !== getBest(entry, role)?.ranges[0]?.line,
    ) ??
    heads.at(-1) ??
    earlier[0];
  const [headRole, headOrganisation, ownRole, ownOrganisation] = [head, draft].flatMap((entry) =>
    [role, 'organisation' as const].map((field) => getBest(entry, field)?.ranges[0]),
  );
  const [line, headLine] = [draft.lines[0], head?.lines[0]];
  return listFeatures({
    headOrder:
      headRole && headOrganisation
        ? Math.sign(headRole.line.index - headOrganisation.line.index)
        : `no${headRole ? 'Organisation' : 'Role'}`,
    previousLacksRole: !getBest(earlier.at(-1), role),
    previousLacksOrganisation: head !== earlier.at(-1),
    startsWithRole: ownRole && ownRole.line === line,
    likeHead: line?.look === undefined ? 'plain' : String(line.style === headLine?.style),
    likePrevious: line?.look !== undefined && line.style === earlier.at(-1)?.lines[0]?.style,
    likeHeadRole: line?.look !== undefined && line.style === headRole?.line.style,
    organisationBesideRole: ownOrganisation && ownOrganisation.line === ownRole?.line,
    withinHeadDates: startsWithin(draft, head),
    organisationLikeHead:
      ownOrganisation && String(ownOrganisation.line.style === headOrganisation?.line.style),
    smaller: (line?.size ?? 0) < (headLine?.size ?? 0),
    indented: (line?.left ?? 0) > (headLine?.left ?? 0) + 3,
    bullet: line?.bullet && !headLine?.bullet,
  });
}
