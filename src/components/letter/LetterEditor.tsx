import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Career } from '../../hooks/cv/useCareer';
import { useLetterEditor, type LetterRecords } from '../../hooks/letter/useLetterEditor';
import { DocumentEditorScreen } from '../autosave/DocumentEditorScreen';
import { DocumentDesigner } from '../documents/DocumentDesigner';
import { Panes } from '../layout/Panes';
import { LetterEvidence } from './LetterEvidence';
import { LetterInputs } from './LetterInputs';

interface Props extends LetterRecords {
  career: Career;
}

/** In a narrower window, the full title wraps beside the save status and the undo buttons. */
const MIN_WIDTH_FOR_FULL_TITLE = 360;

export function LetterEditor({ career, ...records }: Props): ReactElement {
  const { application } = records;
  const editor = useLetterEditor(records, career);
  const { autosave, snapshot, check, insertSource } = editor;
  const deferredLines = useDeferredValue(autosave.value.lines);
  const { width } = useWindowDimensions();

  return (
    <DocumentEditorScreen
      title={width < MIN_WIDTH_FOR_FULL_TITLE ? 'Letter' : 'Cover letter'}
      subtitle={`For ${application.employer}`}
      back={`/applications/${application.id}`}
      autosave={autosave}
      exportOptions={{ snapshot, applicationId: application.id, check }}
    >
      <Panes
        main={{ key: 'write', label: 'Write', content: <LetterInputs editor={editor} /> }}
        beside={[
          {
            key: 'evidence',
            label: 'Evidence',
            content: (
              <LetterEvidence
                application={application}
                evidence={career.evidence}
                lines={deferredLines}
                onInsert={insertSource}
              />
            ),
          },
          {
            key: 'preview',
            label: 'Preview',
            content: (
              <DocumentDesigner
                snapshot={snapshot}
                onChangeSettings={editor.setSettings}
                disabled={autosave.readOnly}
              />
            ),
          },
        ]}
      />
    </DocumentEditorScreen>
  );
}
