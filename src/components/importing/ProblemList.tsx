import { useState, type ReactElement } from 'react';
import { countOf } from '../../utils/text';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';

interface Props {
  problems: readonly string[];
}

const FIRST_SHOWN = 3;
const MORE_AT_A_TIME = 50;

/** What couldn't be read in a file that was otherwise taken. */
export function ProblemList({ problems }: Props): ReactElement | null {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (problems.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${countOf(problems.length, 'thing')} to know`}
      action={
        problems.length > shown && (
          <Button onPress={() => setShown(shown + MORE_AT_A_TIME)}>Show more</Button>
        )
      }
    >
      {problems.slice(0, shown).join('\n')}
    </Notice>
  );
}
