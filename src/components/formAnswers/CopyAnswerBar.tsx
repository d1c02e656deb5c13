import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { measureAnswer } from '../../domain/formAnswers/answerLength';
import { getBody } from '../../domain/lines/lineText';
import { copyText } from '../../hooks/copyText';
import { useIsEvidenceSyncing } from '../../hooks/evidence/useEvidence';
import { hasFindings, type ExportCheck } from '../../hooks/lines/exportCheck';
import { arrange } from '../../styles/arrange';
import type { FormAnswer } from '../../types/formAnswer.types';
import { Button } from '../controls/Button';
import { ExportCheckDialog } from '../corrections/ExportCheckDialog';
import { Muted } from '../display/Muted';

interface Props {
  answer: FormAnswer;
  check: ExportCheck;
}

/** An answer is sent by being copied, so copying has the check before sending. */
export function CopyAnswerBar({ answer, check }: Props): ReactElement {
  const [isChecking, setIsChecking] = useState(false);
  const isEvidenceSyncing = useIsEvidenceSyncing();
  const text = getBody(answer.lines);
  const { fraction = 0 } = measureAnswer(answer);
  const copyAnswer = (): void => {
    setIsChecking(false);
    void copyText(text);
  };
  return (
    <View style={arrange.actions}>
      {fraction > 1 && <Muted style={arrange.fill}>The form may cut off the end.</Muted>}
      <Button
        mode="contained"
        icon="content-copy"
        disabled={text === '' || isEvidenceSyncing}
        onPress={() => (hasFindings(check) ? setIsChecking(true) : copyAnswer())}
      >
        Copy answer
      </Button>
      {isChecking && (
        <ExportCheckDialog
          check={check}
          verb="Copy"
          onExport={copyAnswer}
          onCancel={() => setIsChecking(false)}
        />
      )}
    </View>
  );
}
