import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLetterEditor } from '../../hooks/letter/useLetterEditor';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import type { Letter } from '../../types/letter.types';
import { DocumentEditorScreen } from '../autosave/DocumentEditorScreen';
import { DocumentDesigner } from '../documents/DocumentDesigner';
import { Panes } from '../layout/Panes';
import { LetterEvidence } from './LetterEvidence';
import { LetterInputs } from './LetterInputs';

interface Props {
  context: WritingContext;
  letter: Letter | undefined;
}

/** In a narrower window, the full title wraps beside the save status and the undo buttons. */
const MIN_WIDTH_FOR_FULL_TITLE = 360;

export function LetterEditor({ context, letter }: Props): ReactElement {
  const { application, career, rows } = context;
  const editor = useLetterEditor(context, letter);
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
        main={{
          key: 'write',
          label: 'Write',
          content: <LetterInputs applicationId={application.id} editor={editor} />,
        }}
        beside={[
          {
            key: 'evidence',
            label: 'Evidence',
            content: (
              <LetterEvidence
                applicationId={application.id}
                rows={rows}
                evidence={career.evidence}
                lines={deferredLines}
                hint="Insert adds an achievement where you were last writing."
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
