import { useDeferredValue, type ReactElement } from 'react';
import { useLetterEditor, type LetterRecords } from '../../hooks/letter/useLetterEditor';
import type { Evidence } from '../../types/evidence.types';
import { SaveProblem } from '../autosave/SaveProblem';
import { SaveState } from '../autosave/SaveState';
import { ExportBar } from '../documents/ExportBar';
import { Panes } from '../layout/Panes';
import { Screen } from '../layout/Screen';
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

  const saveLetter = async (): Promise<boolean> => (await autosave.flush()) !== undefined;

  return (
    <Screen
      title="Cover letter"
      subtitle={`For ${application.employer}`}
      back={`/applications/${application.id}`}
      width="full"
      scroll={false}
      actions={<SaveState autosave={autosave} />}
      footer={
        <>
          <SaveProblem autosave={autosave} />
          <ExportBar
            manuscript={manuscript}
            applicationId={application.id}
            beforeExport={saveLetter}
          />
        </>
      }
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
    </Screen>
  );
}
