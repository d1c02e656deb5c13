import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { createCvSnapshot } from '../../domain/documents/snapshots';
import { useCvEditor } from '../../hooks/cv/useCvEditor';
import { useCvExportCheck } from '../../hooks/cv/useCvExportCheck';
import type { ReviewRecords } from '../../hooks/tailoring/useReviewRecords';
import { DocumentPreview } from '../documents/DocumentPreview';
import { ExportBar } from '../documents/ExportBar';
import { Button } from '../controls/Button';
import { Panes } from '../layout/Panes';
import { Screen } from '../layout/Screen';
import { ReviewList } from './ReviewList';

interface Props extends ReviewRecords {
  exportAttemptId: string | undefined;
}

export function ReviewView({ cv, profile, evidence, exportAttemptId }: Props): ReactElement {
  const snapshot = useMemo(() => createCvSnapshot(cv, profile), [cv, profile]);
  const check = useCvExportCheck(useCvEditor(cv));
  return (
    <Screen
      title="Suggestions"
      subtitle={cv.name}
      back={`/cvs/${cv.id}`}
      actions={<Button onPress={() => router.dismissTo(`/cvs/${cv.id}`)}>Edit CV</Button>}
      width="full"
      scroll={false}
      footer={<ExportBar snapshot={snapshot} cv={cv} check={check} />}
    >
      <Panes
        main={{
          key: 'review',
          label: 'Review',
          content: <ReviewList cv={cv} evidence={evidence} exportAttemptId={exportAttemptId} />,
        }}
        beside={[
          {
            key: 'preview',
            label: 'Preview',
            content: <DocumentPreview snapshot={snapshot} />,
          },
        ]}
      />
    </Screen>
  );
}
