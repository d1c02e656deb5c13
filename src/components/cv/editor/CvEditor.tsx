import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { createRelevance, listLeastRelevantLines } from '@/domain/cv/relevance';
import { createCvSnapshot } from '@/domain/documents/snapshots';
import { useApplication } from '@/hooks/applications/useApplication';
import type { Career } from '@/hooks/cv/useCareer';
import { useCvEditor } from '@/hooks/cv/useCvEditor';
import { useCvExportCheck } from '@/hooks/cv/useCvExportCheck';
import { useFitRows } from '@/hooks/fit/useFitRows';
import { useLineEditor } from '@/hooks/lines/useLineEditor';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Cv } from '@/types/cv.types';
import { DocumentEditorScreen } from '../../autosave/DocumentEditorScreen';
import { DocumentDesigner } from '../../documents/DocumentDesigner';
import { ShortenDialog } from '../../documents/settings/ShortenDialog';
import { Panes, type Pane } from '../../layout/Panes';
import { RolePane } from './RolePane';
import { SelectionPanel } from './SelectionPanel';
import { TextPane } from './TextPane';

interface Props {
  stored: Cv;
  career: Career;
}

export function CvEditor({ stored, career }: Props): ReactElement {
  const editor = useCvEditor(stored);
  const { value: cv, editSections, setDocumentSettings, readOnly } = editor;
  const application = useApplication(stored.applicationId).value;

  const lineEditor = useLineEditor({
    editSections,
    readOnly,
    correctSections: editor.correctSections,
    ...career,
    language: cv.settings.language,
  });
  const check = useCvExportCheck(editor);
  const snapshot = useMemo(() => createCvSnapshot(cv, career.profile), [cv, career.profile]);
  const debouncedSections = useDebouncedValue(cv.sections);
  const rows = useFitRows(application, career.evidence);
  const relevance = useMemo(() => createRelevance(rows), [rows]);

  const [isShortening, setIsShortening] = useState(false);
  const startShortening = useCallback(() => setIsShortening(true), []);

  const preview = (
    <DocumentDesigner
      snapshot={snapshot}
      check={check}
      onChangeSettings={setDocumentSettings}
      onShorten={startShortening}
      disabled={readOnly}
    />
  );
  const sidePanes: Pane[] = [{ key: 'preview', label: 'Preview', content: preview }];
  if (application) {
    sidePanes.push({
      key: 'role',
      label: 'Role',
      content: (
        <RolePane
          application={application}
          sections={debouncedSections}
          rows={rows}
          editing={lineEditor}
        />
      ),
    });
  }

  return (
    <DocumentEditorScreen
      title="Edit CV"
      subtitle={application ? `For ${application.employer}` : stored.name}
      back="/cvs"
      autosave={editor}
      exportOptions={{ snapshot, cv: stored, check }}
    >
      <Panes
        main={{
          key: 'text',
          label: 'Text',
          content: (
            <TextPane
              cvEditor={editor}
              lineEditor={lineEditor}
              getRequirements={relevance.getRequirements}
              career={career}
              debouncedSections={debouncedSections}
            >
              {rows.some(({ support }) => support.length > 0) && (
                <SelectionPanel
                  sections={debouncedSections}
                  relevance={relevance}
                  editing={lineEditor}
                />
              )}
            </TextPane>
          ),
        }}
        beside={sidePanes}
      />
      {isShortening && (
        <ShortenDialog
          cv={snapshot}
          candidates={listLeastRelevantLines(cv.sections, rows)}
          editSections={editSections}
          onClose={() => setIsShortening(false)}
        />
      )}
    </DocumentEditorScreen>
  );
}
