import { useMemo, type ReactElement } from 'react';
import { checklistFor } from '../../../domain/cv/handTailoring';
import { cvManuscript } from '../../../domain/documents/manuscripts';
import { shelves } from '../../../domain/records/shelves';
import type { Career } from '../../../hooks/cv/useCareer';
import { useCvEditor } from '../../../hooks/cv/useCvEditor';
import { useSettled } from '../../../hooks/documents/useSettled';
import { useRecord } from '../../../hooks/useRecords';
import type { Cv } from '../../../types/cv.types';
import { SaveProblem } from '../../autosave/SaveProblem';
import { SaveState } from '../../autosave/SaveState';
import { DocumentPreview } from '../../documents/DocumentPreview';
import { ExportBar } from '../../documents/ExportBar';
import { Panes, type Pane } from '../../layout/Panes';
import { Screen } from '../../layout/Screen';
import { PagePickers } from './PagePickers';
import { RolePane } from './RolePane';
import { TextPane } from './TextPane';

interface Props {
  stored: Cv;
  career: Career;
}

export function CvEditor({ stored, career }: Props): ReactElement {
  const editor = useCvEditor(stored);
  const { value: cv, editSections, editSettings, flush, readOnly } = editor;
  const application = useRecord(shelves.applications, stored.applicationId).value;

  const manuscript = useMemo(() => cvManuscript(cv, career.profile), [cv, career.profile]);
  const sections = useSettled(cv.sections);
  const rows = useMemo(
    () => (application ? checklistFor(application.requirements, sections, career.evidence) : []),
    [application, sections, career.evidence],
  );

  const preview = (
    <>
      <PagePickers
        design={cv.design}
        paper={cv.paper}
        editSettings={editSettings}
        disabled={readOnly}
      />
      <DocumentPreview manuscript={manuscript} />
    </>
  );
  const beside: Pane[] = [{ key: 'preview', label: 'Preview', content: preview }];
  if (application) {
    const covered = rows.filter(({ coverage }) => coverage === 'covered').length;
    beside.push({
      key: 'role',
      label: rows.length > 0 ? `Role ${covered}/${rows.length}` : 'Role',
      content: (
        <RolePane
          application={application}
          sections={sections}
          rows={rows}
          editSections={editSections}
          readOnly={readOnly}
        />
      ),
    });
  }

  return (
    <Screen
      title="Edit CV"
      subtitle={application ? `For ${application.employer}` : stored.name}
      back="/cvs"
      width="full"
      scroll={false}
      actions={<SaveState autosave={editor} />}
      footer={
        <>
          <SaveProblem autosave={editor} />
          <ExportBar
            manuscript={manuscript}
            cv={stored}
            beforeExport={async () => (await flush()) !== undefined}
          />
        </>
      }
    >
      <Panes
        main={{ key: 'text', label: 'Text', content: <TextPane editor={editor} career={career} /> }}
        beside={beside}
      />
    </Screen>
  );
}
