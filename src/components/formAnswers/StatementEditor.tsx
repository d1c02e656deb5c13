import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { findSuitedAnswers } from '../../domain/formAnswers/earlierAnswers';
import { useEarlierAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { useStatementEditor } from '../../hooks/formAnswers/useStatementEditor';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import type { FormAnswers } from '../../types/formAnswer.types';
import { DocumentEditorScreen } from '../autosave/DocumentEditorScreen';
import { DocumentDesigner } from '../documents/DocumentDesigner';
import { Panes } from '../layout/Panes';
import { LetterEvidence } from '../letter/LetterEvidence';
import { AnswerInputs } from './AnswerInputs';
import { EarlierAnswerRow } from './EarlierAnswerRow';
import { StatementAdvice } from './StatementAdvice';

interface Props {
  context: WritingContext;
  record: FormAnswers | undefined;
}

export function StatementEditor({ context, record }: Props): ReactElement {
  const { application, career, rows } = context;
  const editor = useStatementEditor(context, record);
  const { autosave, snapshot, check, insertEarlierAnswer } = editor;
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
    <DocumentEditorScreen
      title="Statement"
      subtitle={`For ${application.employer}`}
      back={`/applications/${application.id}/answers`}
      autosave={autosave}
      exportOptions={{ snapshot, applicationId: application.id, check }}
    >
      <Panes
        main={{
          key: 'write',
          label: 'Write',
          content: (
            <AnswerInputs
              applicationId={application.id}
              record={record}
              editor={editor}
              editLabel="Set a limit, or delete"
              header={
                <StatementAdvice applicationId={application.id} record={record} rows={rows} />
              }
            />
          ),
        }}
        beside={[
          {
            key: 'evidence',
            label: 'Evidence',
            content: (
              <LetterEvidence
                applicationId={application.id}
                rows={rows}
                evidence={career.evidence}
                lines={deferredLines}
                hint="Insert adds an achievement or an earlier answer under its requirement."
                onInsert={editor.insertSource}
                renderExtras={renderBestAnswer}
              />
            ),
          },
          {
            key: 'preview',
            label: 'Preview',
            content: (
              <DocumentDesigner
                snapshot={snapshot}
                onChangeSettings={editor.setSettings}
                disabled={autosave.readOnly}
              />
            ),
          },
        ]}
      />
    </DocumentEditorScreen>
  );
}
