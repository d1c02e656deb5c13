import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
import { useFormAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { STATEMENT_ID } from '../../types/formAnswer.types';
import { RecordScreen } from '../layout/RecordScreen';
import { WritingScreen } from '../letter/WritingScreen';
import { AnswerEditor } from './AnswerEditor';
import { StatementEditor } from './StatementEditor';

export function AnswerScreen(): ReactElement {
  const { id, answerId } = useLocalSearchParams<{ id: string; answerId: string }>();
  const isStatement = answerId === STATEMENT_ID;
  const title = isStatement ? 'Statement' : 'Answer';
  return (
    <WritingScreen applicationId={id} title={title} from={useFormAnswers(id)}>
      {(context, record) =>
        isStatement ? (
          <StatementEditor key={id} context={context} record={record} />
        ) : (
          <RecordScreen
            from={{ state: 'ready', value: findFormAnswer(record, answerId) }}
            title={title}
            noun="question"
            back={`/applications/${id}/answers`}
          >
            {(answer) => (
              <AnswerEditor
                key={answer.id}
                context={context}
                record={record}
                initialAnswer={answer}
              />
            )}
          </RecordScreen>
        )
      }
    </WritingScreen>
  );
}
