import type { ReactNode } from 'react';
import type { FitRow } from '../../domain/fit/assessFit';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
import { findUnstatedRows } from '../../domain/formAnswers/statement';
import type { StatementEditorState } from '../../hooks/formAnswers/useStatementEditor';
import { STATEMENT_ID, type FormAnswers } from '../../types/formAnswer.types';
import { countOf } from '../../utils/text';
import { openSubscreen } from '../applications/detail/subscreens';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { NoRequirements } from '../fit/NoRequirements';

interface Props {
  applicationId: string;
  record: FormAnswers | undefined;
  rows: readonly FitRow[];
  editor: StatementEditorState;
}

/** Says what would fill in more of a statement. */
export function StatementAdvice({ applicationId, record, rows, editor }: Props): ReactNode {
  const unstatedCount = findUnstatedRows(editor.answer.lines, rows).length;
  if (unstatedCount > 0) {
    return (
      <Notice
        tone="info"
        action={
          <Button compact disabled={editor.autosave.readOnly} onPress={editor.fillEmptyHeadings}>
            Add it
          </Button>
        }
      >
        {`You have confirmed evidence for ${countOf(unstatedCount, 'empty heading')}.`}
      </Notice>
    );
  }
  if (findFormAnswer(record, STATEMENT_ID)) return null;
  if (rows.length === 0) return <NoRequirements applicationId={applicationId} />;
  const openCount = rows.filter(({ answer }) => !answer).length;
  if (openCount === 0) return null;
  return (
    <Notice
      tone="info"
      action={
        <Button compact onPress={() => openSubscreen(applicationId, 'fit')}>
          Confirm evidence
        </Button>
      }
    >
      {`${countOf(openCount, 'requirement has', 'requirements have')} no confirmed evidence. Confirm it first, and it appears here.`}
    </Notice>
  );
}
