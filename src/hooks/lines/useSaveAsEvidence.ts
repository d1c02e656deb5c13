import * as v from 'valibot';
import { updateSectionLines } from '../../domain/cv/outline';
import { getLineSources } from '../../domain/cv/wording';
import { updateLine } from '../../domain/lines/lineCommands';
import {
  buildEvidenceFields,
  findSourceByText,
  type LineSection,
} from '../../domain/lines/lineEvidence';
import { addSources } from '../../domain/lines/lineSources';
import { createRecord, insertRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { evidenceFieldsSchema } from '../../types/evidence.types';
import type { Line, LineSource } from '../../types/line.types';
import { notify } from '../feedback';
import { useSave } from '../useSave';
import type { DocumentEditing } from './useLineEditor';

interface EvidenceSaver {
  /** Saves `text`, which is `line` or one of its sentences, and links the line to the new item. */
  saveAsEvidence: (section: LineSection, line: Line, text?: string) => Promise<void>;
  isBlocked: boolean;
}

export function useSaveAsEvidence({ editSections, wordings }: DocumentEditing): EvidenceSaver {
  const { save, blocked } = useSave();

  const saveAsEvidence: EvidenceSaver['saveAsEvidence'] = async (
    section,
    line,
    text = line.text,
  ) => {
    const linkLine = (sources: LineSource[], message: string): void => {
      editSections((sections) =>
        updateSectionLines(sections, section.key, (lines) =>
          updateLine(lines, line.id, (current) => addSources(current, sources)),
        ),
      );
      notify(message);
    };

    const existingSource = findSourceByText(wordings, text);
    if (existingSource)
      return linkLine([existingSource], 'Linked to the evidence that you already have.');

    const fields = buildEvidenceFields(section, { ...line, text }, wordings);
    const result = v.safeParse(evidenceFieldsSchema, fields);
    if (!result.success) return notify(`Not added to your evidence. ${result.issues[0].message}`);
    const item = createRecord(newId(), result.output);
    if (await save([insertRecord(collections.evidence, item)])) {
      linkLine(getLineSources(item), 'Added to your evidence.');
    }
  };

  return { saveAsEvidence, isBlocked: blocked };
}
