import { memo, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { shallow } from 'zustand/shallow';
import { getSectionLabel } from '../../domain/cv/describeSection';
import { getBody } from '../../domain/lines/lineText';
import type { Choice } from '../../domain/tailoring/applyChoice';
import { compareSuggestion } from '../../domain/tailoring/cardContent';
import { findOutdatedEditIds, isReordering, type ReviewCard } from '../../domain/tailoring/review';
import { arrange } from '../../styles/arrange';
import { radius } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { sameJson } from '../../utils/sameJson';
import { Passage } from '../diff/Passage';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Tag } from '../display/Tag';
import { Panel } from '../layout/Panel';
import { DecisionButtons } from './DecisionButtons';
import { DECISION_TAGS } from './decisionTags';
import { SuggestedLines } from './SuggestedLines';

interface Props {
  card: ReviewCard;
  evidence: readonly Evidence[];
  /** This card has blocked an export. */
  highlighted: boolean;
  disabled: boolean;
  onDecide: (suggestionId: string, choice: Choice) => Promise<void>;
  /** `excludedEditIds` are the edits that the user has unticked, or that are outdated. */
  onWriteOwn: (suggestionId: string, excludedEditIds: string[]) => void;
  /** Set only on the first undecided card, which a blocked export scrolls to. */
  ref?: Ref<View>;
}

/** Each review creates its cards anew, so they compare by content. */
function arePropsEqual(
  { card, ...props }: Props,
  { card: nextCard, ...nextProps }: Props,
): boolean {
  return shallow(props, nextProps) && sameJson(card, nextCard);
}

export const SuggestionCard = memo(function SuggestionCard({
  card,
  evidence,
  highlighted,
  disabled,
  onDecide,
  onWriteOwn,
  ref,
}: Props): ReactElement {
  const palette = usePalette();
  const { section, editedSince, suggestion } = card;
  const { id, edits, decision } = suggestion;
  const title = getSectionLabel(section);
  const diff = useMemo(() => compareSuggestion(suggestion), [suggestion]);
  const moves = new Map(
    diff.after.map(({ segments, moved }) => [segments.map(({ text }) => text).join(''), moved]),
  );

  const storedIds = suggestion.excludedEditIds ?? [];
  const [untickedIds, setUntickedIds] = useState(storedIds);
  const outdatedIds = findOutdatedEditIds(card, evidence);
  const excludedEditIds = decision === 'accepted' ? storedIds : [...untickedIds, ...outdatedIds];

  const toggleEdit = (editId: string): void => {
    const ids = excludedEditIds.includes(editId)
      ? excludedEditIds.filter((other) => other !== editId)
      : [...excludedEditIds, editId];
    setUntickedIds(ids);
    if (decision === 'accepted') void onDecide(id, { decision, excludedEditIds: ids });
  };

  const handleChoice = async (choice: Choice['decision']): Promise<void> => {
    if (choice === 'custom') return onWriteOwn(id, [...excludedEditIds, ...outdatedIds]);
    await onDecide(
      id,
      choice === 'kept' ? { decision: choice } : { decision: choice, excludedEditIds },
    );
  };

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
        {section.hidden && (
          <Notice icon="eye-off-outline">
            This section is hidden, so you can export without deciding.
          </Notice>
        )}
        <Passage side="before" label="Original" lines={diff.before} />
        <Divider />
        <SuggestedLines
          edits={edits}
          excludedIds={excludedEditIds}
          outdatedIds={outdatedIds}
          moves={moves}
          disabled={disabled}
          onToggle={toggleEdit}
        />
        {isReordering(suggestion) && (
          <Muted>Only the order changes. The words are all yours.</Muted>
        )}
        {(editedSince || decision === 'custom') && (
          <>
            <Divider />
            <View role="group" aria-label="Your text now" style={arrange.tight}>
              <Text variant="titleSmall">Your text now</Text>
              <Text variant="bodyMedium">{getBody(section.lines) || 'No text'}</Text>
            </View>
          </>
        )}
        {editedSince && (
          <Notice tone="info">
            {`This section was changed after the suggestion was made.${decision === 'undecided' ? ' Keep original leaves it as it is now.' : ''}`}
          </Notice>
        )}
        <DecisionButtons storedDecision={decision} disabled={disabled} onChoose={handleChoice} />
      </Panel>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  header: { justifyContent: 'space-between' },
});
