import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import type { ExportCheck } from '../../hooks/lines/exportCheck';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { DocumentEditorScreen } from '../autosave/DocumentEditorScreen';
import { DocumentDesigner } from '../documents/DocumentDesigner';
import { Panes } from '../layout/Panes';
import type { ScreenProps } from '../layout/Screen';
import { LetterEvidence } from './LetterEvidence';

interface Props extends Pick<ScreenProps, 'title' | 'back'> {
  context: WritingContext;
  editor: {
    autosave: AutosaveControls;
    snapshot: DocumentSnapshot;
    check: ExportCheck;
    setSettings: (settings: DocumentSettings) => void;
  };
  evidenceProps: Omit<ComponentProps<typeof LetterEvidence>, 'applicationId' | 'rows' | 'evidence'>;
  /** The content of the Write pane. */
  children: ReactNode;
}

/** The screen of a cover letter or a supporting statement. */
export function ProseEditorScreen({
  context: { application, career, rows },
  editor: { autosave, snapshot, check, setSettings },
  evidenceProps,
  children,
  ...screenProps
}: Props): ReactElement {
  return (
    <DocumentEditorScreen
      {...screenProps}
      subtitle={`For ${application.employer}`}
      autosave={autosave}
      exportOptions={{ snapshot, applicationId: application.id, check }}
    >
      <Panes
        main={{ key: 'write', label: 'Write', content: children }}
        beside={[
          {
            key: 'evidence',
            label: 'Evidence',
            content: (
              <LetterEvidence
                applicationId={application.id}
                rows={rows}
                evidence={career.evidence}
                {...evidenceProps}
              />
            ),
          },
          {
            key: 'preview',
            label: 'Preview',
            content: (
              <DocumentDesigner
                snapshot={snapshot}
                check={check}
                onChangeSettings={setSettings}
                disabled={autosave.readOnly}
              />
            ),
          },
        ]}
      />
    </DocumentEditorScreen>
  );
}
