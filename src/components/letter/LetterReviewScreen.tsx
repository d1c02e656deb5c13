import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { createReviewedLetter } from '../../domain/letter/letterSections';
import { useLetter } from '../../hooks/letter/useLetter';
import { useLetterDecisions } from '../../hooks/letter/useLetterDecisions';
import { useLetterEditor } from '../../hooks/letter/useLetterEditor';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import { useMuteRunNotifications } from '../../hooks/tailoring/runNotifications';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import type { Letter } from '../../types/letter.types';
import { Button } from '../controls/Button';
import { ReviewLayout } from '../tailoring/ReviewLayout';
import { ReviewList } from '../tailoring/ReviewList';
import { WritingScreen } from './WritingScreen';

interface Props {
  context: WritingContext;
  letter: Letter | undefined;
  exportAttemptId: string | undefined;
}

function LetterReview({ context, letter, exportAttemptId }: Props): ReactElement {
  const { id, employer } = context.application;
  const { autosave, snapshot, check } = useLetterEditor(context, letter);
  const aiRuns = useTailorRuns(id, 'improveLetter');
  const decisions = useLetterDecisions(id);
  const editorPath = `/applications/${id}/letter`;
  return (
    <ReviewLayout
      noun="letter"
      subtitle={`Cover letter for ${employer}`}
      editorPath={editorPath}
      exportOptions={{ snapshot, applicationId: id, check }}
    >
      <ReviewList
        noun="letter"
        aiRuns={aiRuns}
        document={createReviewedLetter(id, autosave.value)}
        decisions={decisions}
        evidence={context.career.evidence}
        exportAttemptId={exportAttemptId}
        alternative={<Button onPress={() => router.dismissTo(editorPath)}>Edit by hand</Button>}
      />
    </ReviewLayout>
  );
}

export function LetterReviewScreen(): ReactElement {
  const { id, undecided } = useLocalSearchParams<{ id: string; undecided?: string }>();
  useMuteRunNotifications(id, 'improveLetter');
  return (
    <WritingScreen applicationId={id} title="Suggestions" from={useLetter(id)}>
      {(context, letter) => (
        <LetterReview key={id} context={context} letter={letter} exportAttemptId={undecided} />
      )}
    </WritingScreen>
  );
}
