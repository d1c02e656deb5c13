import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AiHints } from '../../hooks/tailoring/useAiHints';
import { arrange } from '../../styles/arrange';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { AiButton } from './AiButton';
import { CancelRunButton } from './CancelRunButton';

interface Props {
  aiHints: AiHints;
}

/** Starts a hints run and shows its cost. Renders nothing unless `aiHints.available`. */
export function RefineHintsButton({ aiHints }: Props): ReactNode {
  const { hints, leftOutCount, available, costMessage, blocked, refining, problem } = aiHints;
  if (!available) return null;
  return (
    <View style={arrange.stack}>
      {hints.size > 0 && (
        <Notice tone="primary" icon="creation" announce>
          {`AI has refined ${countOf(hints.size, 'hint')}. Add only what is true of you.`}
        </Notice>
      )}
      <View style={arrange.wrap}>
        <AiButton
          mode="outlined"
          onPress={aiHints.refineHints}
          loading={refining}
          disabled={blocked}
        >
          {hints.size > 0 ? 'Refine hints again' : 'Refine hints with AI'}
        </AiButton>
        {refining && <CancelRunButton onCancel={aiHints.cancelRun} />}
        <Muted aria-live="polite" style={arrange.fillOrWrap}>
          {refining ? 'Refining the hints. This can take up to a minute.' : costMessage}
        </Muted>
      </View>
      {problem && problem.message !== costMessage && (
        <Notice tone={problem.isError ? 'error' : 'neutral'}>{problem.message}</Notice>
      )}
      {leftOutCount > 0 && (
        <Notice icon="shield-check-outline">
          {`${countOf(leftOutCount, 'hint was', 'hints were')} left out for going beyond your evidence.`}
        </Notice>
      )}
    </View>
  );
}
