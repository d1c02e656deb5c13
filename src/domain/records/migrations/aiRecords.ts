import { parseBody } from '@/domain/lines/lineText';
import { alignLines, isUnchanged } from '@/domain/tailoring/alignLines';
import type { Finding } from '@/types/guard.types';
import type { Fields } from '@/types/records.types';
import type { LineEdit, Suggestion } from '@/types/suggestion.types';

type Format1Suggestion = Pick<Suggestion, 'sectionKey' | 'original' | 'suggested'> & {
  /** Their offsets are into `suggested`. */
  flags: Finding[];
};

/** Format 1 recorded a run only for tailoring. */
export function migrateRun(fields: Fields): Fields {
  return { ...fields, job: 'tailor' };
}

function attachFlags(edit: LineEdit, { suggested, flags }: Format1Suggestion): LineEdit {
  const offset = suggested.indexOf(edit.text);
  const findings = flags
    .map((flag) => ({ ...flag, start: flag.start - offset, end: flag.end - offset }))
    .filter(({ start, end }) => start >= 0 && end <= edit.text.length);
  return isUnchanged(edit) ? edit : { ...edit, findings };
}

/** Derives the lines and the edits of a format 1 suggestion from its two texts. */
export function migrateSuggestion(fields: Fields): Fields {
  const suggestion = fields as Format1Suggestion;
  const { sectionKey, original, suggested } = suggestion;
  const isNameList = sectionKey === 'skills' || sectionKey === 'tools';
  // The same scope as the section's migration uses, which gives unedited lines the same ids.
  const originalLines = parseBody(sectionKey, original, isNameList);
  const edits = alignLines(
    originalLines,
    parseBody(`${sectionKey}/suggested`, suggested, isNameList),
  );
  return { ...fields, originalLines, edits: edits.map((edit) => attachFlags(edit, suggestion)) };
}
