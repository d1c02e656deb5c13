import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { joinBodyLines } from '../../domain/cv/body';
import { containsEarlierAnswer, type EarlierAnswer } from '../../domain/formAnswers/earlierAnswers';
import type { Line } from '../../types/line.types';
import { Muted } from '../display/Muted';
import { InsertRow } from '../letter/InsertRow';

interface Props {
  answer: EarlierAnswer;
  /** The text that it would be inserted into. */
  lines: readonly Line[];
  onInsert: () => void;
}

export function EarlierAnswerRow({ answer, lines, onInsert }: Props): ReactElement {
  const { application, question, body } = answer;
  const origin = `Your answer for ${application.employer}`;
  return (
    <InsertRow
      name={`${origin}, ${question}`}
      isInserted={containsEarlierAnswer(lines, answer)}
      onInsert={onInsert}
    >
      <Text variant="titleSmall" numberOfLines={2}>
        {question}
      </Text>
      <Text variant="bodyMedium" numberOfLines={4}>
        {joinBodyLines(body)}
      </Text>
      <Muted variant="bodySmall">{origin}</Muted>
    </InsertRow>
  );
}
