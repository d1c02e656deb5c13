import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { sectionLabel } from '../../domain/cv/describeSection';
import { getBody } from '../../domain/lines/lineText';
import type { Choice } from '../../domain/tailoring/decisions';
import { isReordering } from '../../domain/tailoring/isReordering';
import type { ReviewCard } from '../../domain/tailoring/review';
import { explainFlag } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { radius } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { WordDiff } from '../diff/WordDiff';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { Tag } from '../display/Tag';
import { DecisionButtons } from './DecisionButtons';
import { DECISION_TAGS } from './decisionTags';

interface Props {
  card: ReviewCard;
  /** This card has blocked an export. */
  highlighted: boolean;
  disabled: boolean;
  onDecide: (suggestionId: string, choice: Choice) => Promise<void>;
  onWriteOwn: (suggestionId: string) => void;
  /** Set only on the first undecided card, which a blocked export scrolls to. */
  ref?: Ref<View>;
}

export function SuggestionCard({
  card,
  highlighted,
  disabled,
  onDecide,
  onWriteOwn,
  ref,
}: Props): ReactElement {
  const palette = usePalette();
  const { section, editedSince } = card;
  const { id, original, suggested, flags, decision } = card.suggestion;
  const title = sectionLabel(section);

  const keepCurrentButton = (
    <Button
      onPress={() => void onDecide(id, { decision: 'custom', customText: getBody(section.lines) })}
      disabled={disabled}
    >
      Keep current text
    </Button>
  );

  return (
    <View ref={ref} role="group" aria-label={title} tabIndex={-1} style={styles.container}>
      <Panel style={highlighted && { boxShadow: `0 0 0 3px ${palette.warning}` }}>
        <View aria-live="polite" style={[arrange.wrap, styles.header]}>
          <Heading level={3} variant="titleMedium" style={arrange.shrink}>
            {title}
          </Heading>
          <Tag {...DECISION_TAGS[decision]} />
        </View>
        {highlighted && ref !== undefined && (
          <Notice tone="warning" announce>
            Decide this one before you export.
          </Notice>
        )}
        <WordDiff
          before={original}
          after={suggested}
          beforeLabel="Original"
          afterLabel="Suggested"
          flags={flags}
        />
        {isReordering(section.kind, original, suggested) && (
          <Muted>Only the order changes. The words are all yours.</Muted>
        )}
        {flags.length > 0 && (
          <Notice tone="warning" icon="flag-outline" title="Check the underlined words">
            {[...new Set(flags.map(explainFlag))].join('\n')}
          </Notice>
        )}
        {(editedSince || decision === 'custom') && (
          <>
            <Divider />
            <View role="group" aria-label="On your CV now" style={arrange.tight}>
              <Text variant="titleSmall">On your CV now</Text>
              <Text variant="bodyMedium">{getBody(section.lines) || 'No text'}</Text>
            </View>
          </>
        )}
        {editedSince && (
          <Notice tone="info" action={decision === 'undecided' && keepCurrentButton}>
            This section was changed after the suggestion was made.
          </Notice>
        )}
        <DecisionButtons
          suggestionId={id}
          storedDecision={decision}
          disabled={disabled}
          onDecide={onDecide}
          onWriteOwn={onWriteOwn}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  header: { justifyContent: 'space-between' },
});
