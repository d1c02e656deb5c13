import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { createCvSnapshot } from '../../domain/documents/snapshots';
import { useCvEditor } from '../../hooks/cv/useCvEditor';
import { useCvExportCheck } from '../../hooks/cv/useCvExportCheck';
import { useCvDecisions } from '../../hooks/tailoring/useCvDecisions';
import type { ReviewRecords } from '../../hooks/tailoring/useReviewRecords';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import { Button } from '../controls/Button';
import { ReviewLayout } from './ReviewLayout';
import { ReviewList } from './ReviewList';

interface Props extends ReviewRecords {
  exportAttemptId: string | undefined;
}

export function ReviewView({ cv, profile, evidence, exportAttemptId }: Props): ReactElement {
  const snapshot = useMemo(() => createCvSnapshot(cv, profile), [cv, profile]);
  const check = useCvExportCheck(useCvEditor(cv));
  const aiRuns = useTailorRuns(cv.id);
  const { document, decisions } = useCvDecisions(cv);
  const editorPath = `/cvs/${cv.id}`;
  return (
    <ReviewLayout
      noun="CV"
      subtitle={cv.name}
      editorPath={editorPath}
      exportOptions={{ snapshot, cv, check }}
    >
      <ReviewList
        noun="CV"
        aiRuns={aiRuns}
        document={document}
        decisions={decisions}
        evidence={evidence}
        exportAttemptId={exportAttemptId}
        alternative={<Button onPress={() => router.dismissTo(editorPath)}>Tailor by hand</Button>}
        emptyAction={
          cv.applicationId !== undefined && (
            <Button
              mode="contained"
              onPress={() => router.dismissTo(`/applications/${cv.applicationId}/tailor`)}
            >
              Tailor CV
            </Button>
          )
        }
      />
    </ReviewLayout>
  );
}
