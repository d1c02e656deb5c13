import type { ReactNode } from 'react';
import type { FitRow } from '../../domain/fit/assessFit';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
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
}

/** Says what would fill in more of a statement that has not been edited yet. */
export function StatementAdvice({ applicationId, record, rows }: Props): ReactNode {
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
