import { useDeferredValue, type ReactElement } from 'react';
import { useLetterEditor, type LetterRecords } from '../../hooks/letter/useLetterEditor';
import type { Evidence } from '../../types/evidence.types';
import { DocumentEditorScreen } from '../autosave/DocumentEditorScreen';
import { Panes } from '../layout/Panes';
import { LetterEvidence } from './LetterEvidence';
import { LetterInputs } from './LetterInputs';
import { LetterPreview } from './LetterPreview';

interface Props extends LetterRecords {
  evidence: readonly Evidence[];
}

export function LetterEditor({ evidence, ...records }: Props): ReactElement {
  const { application, cv } = records;
  const editor = useLetterEditor(records);
  const { autosave, manuscript, insertText } = editor;
  const deferredBody = useDeferredValue(autosave.value.body);

  return (
    <DocumentEditorScreen
      title="Cover letter"
      subtitle={`For ${application.employer}`}
      back={`/applications/${application.id}`}
      autosave={autosave}
      exportOptions={{ manuscript, applicationId: application.id }}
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
                evidence={evidence}
                body={deferredBody}
                onInsert={insertText}
              />
            ),
          },
          {
            key: 'preview',
            label: 'Preview',
            content: <LetterPreview manuscript={manuscript} cvName={cv?.name} />,
          },
        ]}
      />
    </DocumentEditorScreen>
  );
}
