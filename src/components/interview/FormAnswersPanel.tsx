import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { getBody, getTextRows, type TextRow } from '../../domain/lines/lineText';
import { isHeading } from '../../domain/lines/prompts';
import { useFormAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { STATEMENT_ID, type FormAnswer } from '../../types/formAnswer.types';
import { PanelContent } from '../applications/detail/PanelContent';
import { Accordion } from '../controls/Accordion';
import { Panel } from '../layout/Panel';

interface Props {
  applicationId: string;
}

function renderRow({ lines }: TextRow, index: number): ReactNode {
  return (
    <Text key={index} variant={lines.some(isHeading) ? 'titleSmall' : 'bodyMedium'}>
      {(index > 0 ? '\n' : '') + getBody(lines)}
    </Text>
  );
}

/** Renders nothing while loading, or if no question has been answered. */
export function FormAnswersPanel({ applicationId }: Props): ReactNode {
  const recordState = useFormAnswers(applicationId);
  const answers = recordState.value?.answers.filter(({ lines }) => getBody(lines) !== '') ?? [];
  if (answers.length === 0 && recordState.state !== 'failed') return null;

  const renderAnswer = ({ id, question, lines }: FormAnswer): ReactNode => (
    <Accordion key={id} title={question} initiallyOpen={id !== STATEMENT_ID}>
      <Text variant="bodyMedium" selectable>
        {getTextRows(lines).map(renderRow)}
      </Text>
    </Accordion>
  );
  return (
    <Panel title="Your form answers" icon="text-box-outline">
      <PanelContent from={recordState}>
        {() => <View>{answers.map(renderAnswer)}</View>}
      </PanelContent>
    </Panel>
  );
}
