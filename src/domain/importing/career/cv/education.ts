import type { EvidenceFieldsOf } from '@/types/evidence.types';
import type { Career, Provenance } from '../career';
import { formatSourceLines, getLineText } from '../lines/cvLine';
import { getConfidence, type ParsedEntry } from '../structure/selectFields';
import { namesQualification } from './degrees';
import { describeAmbiguousDate, DOUBTS } from './doubts';
import { findEntryDates } from './entryDates';
import { getFieldText, splitUnusedText } from './entryText';
import { isJobTopic } from './headings';
import { isPlace } from './places';
import { namesSchool } from './vocabulary';

type Study = EvidenceFieldsOf<'education'> & Provenance;

const MIN_CONFIDENCE = 0.6;

function createStudy(entry: ParsedEntry): Study {
  const { fields, lines } = entry;
  const { period, dateLines } = findEntryDates(entry);
  const [qualification = '', field] = [fields.qualification, fields.subject]
    .map(getFieldText)
    .filter(Boolean);
  const confidence =
    (lines[0]?.roleProbabilities.studyStart ?? 0) * getConfidence(entry, 'organisation', 'place');
  const institution = getFieldText(fields.organisation);
  const hasKnownWord =
    namesSchool(institution) || namesQualification(qualification) || lines[0]?.provenField;
  return {
    kind: 'education',
    institution,
    qualification,
    field,
    // A lone date is when it was awarded, and says nothing of when it began.
    startDate: period?.isRange ? period.start : undefined,
    endDate: period?.end,
    grade: getFieldText(fields.grade) || undefined,
    sourceLines: formatSourceLines(lines),
    doubts: [
      confidence < MIN_CONFIDENCE || !hasKnownWord || isJobTopic(lines[0]?.topic)
        ? DOUBTS.institution
        : [],
      describeAmbiguousDate(dateLines) ?? [],
    ].flat(),
  };
}

/** Reads a list of studies. A study has no description, so its other text is unplaced. */
export function readEducation(entries: readonly ParsedEntry[]): Partial<Career> {
  const findings: Study[] = [];
  const unplaced: string[] = [];
  for (const entry of entries) {
    const study = createStudy(entry);
    if (!study.institution && !study.qualification) {
      unplaced.push(...entry.lines.map(getLineText));
      continue;
    }
    const previous = findings.at(-1);
    if (previous && entry.fields.organisation?.isInherited) {
      study.institution = previous.institution;
      // An institution alone only heads the qualifications below it.
      if (!previous.qualification) {
        findings.pop();
        if (!study.endDate)
          [study.startDate, study.endDate] = [
            study.startDate ?? previous.startDate,
            previous.endDate,
          ];
      }
    }
    findings.push(study);
    const { details, bodyLines } = splitUnusedText(entry);
    // A study has no location, but an unknown one may be the end of the institution's name.
    const places = [getFieldText(entry.fields.place)].filter((place) => !isPlace(place));
    unplaced.push(...places, ...details, ...bodyLines.map(getLineText));
  }
  return { findings, unplaced };
}
