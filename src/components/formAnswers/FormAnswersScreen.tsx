import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
import { STATEMENT_LABEL } from '../../domain/formAnswers/statement';
import { useApplication } from '../../hooks/applications/useApplication';
import { useFormAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { useOffline } from '../../hooks/useOffline';
import { STATEMENT_ID, type FormAnswers } from '../../types/formAnswer.types';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Panel } from '../layout/Panel';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { AnswerCard } from './AnswerCard';
import { QuestionDialog } from './QuestionDialog';

const TITLE = 'Form answers';

export function FormAnswersScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationState = useApplication(id);
  const recordState = useFormAnswers(id);
  const isOffline = useOffline();
  const [isAdding, setIsAdding] = useState(false);
  const answers = recordState.value?.answers.filter((answer) => answer.id !== STATEMENT_ID) ?? [];

  const openAnswer = (answerId: string): void =>
    router.navigate(`/applications/${id}/answers/${answerId}`);
  const addAction = { disabled: isOffline, onPress: () => setIsAdding(true) };

  const renderAnswers = (record: FormAnswers | undefined): ReactElement => {
    const statement = findFormAnswer(record, STATEMENT_ID);
    return (
      <>
        {statement ? (
          <AnswerCard answer={statement} onOpen={openAnswer} />
        ) : (
          <Panel>
            <Row
              icon="text-box-check-outline"
              tone="primary"
              title={STATEMENT_LABEL}
              subtitle="A heading for each requirement, with your confirmed evidence under it"
              onPress={() => openAnswer(STATEMENT_ID)}
            />
          </Panel>
        )}
        {answers.map((answer) => (
          <AnswerCard key={answer.id} answer={answer} onOpen={openAnswer} />
        ))}
        {answers.length === 0 && (
          <EmptyState
            icon="text-box-outline"
            title="Does their form ask questions?"
            message="Add each one with its limit. You write beside the evidence and earlier answers that suit it."
          >
            <Button mode="contained" {...addAction}>
              Add question
            </Button>
          </EmptyState>
        )}
        {isAdding && (
          <QuestionDialog
            applicationId={id}
            record={record}
            onSaved={openAnswer}
            onClose={() => setIsAdding(false)}
          />
        )}
      </>
    );
  };

  return (
    <RecordScreen from={applicationState} title={TITLE} noun="application" back="/applications">
      {({ title, employer }) => (
        <Screen
          title={TITLE}
          subtitle={`${title} · ${employer}`}
          back={`/applications/${id}`}
          addAction={answers.length > 0 ? { label: 'Add question', ...addAction } : undefined}
        >
          <Loaded from={recordState}>{renderAnswers}</Loaded>
        </Screen>
      )}
    </RecordScreen>
  );
}
