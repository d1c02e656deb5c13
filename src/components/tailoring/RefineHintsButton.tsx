import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiHints } from '../../hooks/tailoring/useAiHints';
import { arrange } from '../../styles/arrange';
import { Muted } from '../layout/Muted';
import { Notice } from '../layout/Notice';
import { AiButton } from './AiButton';

interface Props {
  aiHints: AiHints;
}

/** Offers AI hints with their cost in view. It draws nothing where the plan lacks them. */
export function RefineHintsButton({ aiHints }: Props): ReactNode {
  const { offered, terms, blocked, refining, problem, refine } = aiHints;
  if (!offered) return null;
  return (
    <View style={arrange.stack}>
      <View style={arrange.wrap}>
        <AiButton mode="outlined" onPress={refine} loading={refining} disabled={blocked}>
          Refine hints with AI
        </AiButton>
        <Muted aria-live="polite" style={styles.terms}>
          {refining ? 'Refining the hints. This can take up to a minute.' : terms}
        </Muted>
      </View>
      {problem !== undefined && problem !== terms && <Notice tone="error">{problem}</Notice>}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
