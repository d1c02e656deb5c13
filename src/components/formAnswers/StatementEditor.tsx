import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { findSuitedAnswers } from '../../domain/formAnswers/earlierAnswers';
import { useEarlierAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { useStatementEditor } from '../../hooks/formAnswers/useStatementEditor';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import type { FormAnswers } from '../../types/formAnswer.types';
import { ProseEditorScreen } from '../letter/ProseEditorScreen';
import { AnswerInputs } from './AnswerInputs';
import { EarlierAnswerRow } from './EarlierAnswerRow';
import { StatementAdvice } from './StatementAdvice';

interface Props {
  context: WritingContext;
  record: FormAnswers | undefined;
}

export function StatementEditor({ context, record }: Props): ReactElement {
  const { application, rows } = context;
  const editor = useStatementEditor(context, record);
  const { insertEarlierAnswer } = editor;
  const deferredLines = useDeferredValue(editor.answer.lines);
  const earlierAnswers = useEarlierAnswers(application.id);

  const bestAnswers = useMemo(
    () =>
      new Map(
        rows.map(({ requirement }) => [
          requirement,
          findSuitedAnswers(requirement, earlierAnswers)[0],
        ]),
      ),
    [rows, earlierAnswers],
  );
  const renderBestAnswer = useCallback(
    (requirement: string) => {
      const answer = bestAnswers.get(requirement);
      return (
        answer && (
          <EarlierAnswerRow
            answer={answer}
            lines={deferredLines}
            onInsert={() => insertEarlierAnswer(answer, requirement)}
          />
        )
      );
    },
    [bestAnswers, deferredLines, insertEarlierAnswer],
  );

  return (
    <ProseEditorScreen
      title="Statement"
      back={`/applications/${application.id}/answers`}
      context={context}
      editor={editor}
      evidenceProps={{
        lines: deferredLines,
        hint: 'Insert adds an achievement or an earlier answer under its requirement.',
        onInsert: editor.insertSource,
        renderExtras: renderBestAnswer,
      }}
    >
      <AnswerInputs
        applicationId={application.id}
        record={record}
        editor={editor}
        editLabel="Set a limit, or delete"
        header={
          <StatementAdvice
            applicationId={application.id}
            record={record}
            rows={rows}
            editor={editor}
          />
        }
      />
    </ProseEditorScreen>
  );
}
