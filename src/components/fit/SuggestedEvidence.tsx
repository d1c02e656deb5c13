import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getEvidenceTitle } from '../../domain/evidence/describe';
import type { EvidenceSource, FitRow, ListedEvidence } from '../../domain/fit/assessFit';
import type { RequirementActions } from '../../hooks/fit/useRequirementActions';
import { arrange } from '../../styles/arrange';
import type { EvidenceDecision } from '../../types/fit.types';
import { IconButton } from '../controls/IconButton';
import { Muted } from '../display/Muted';
import { FirstFew } from '../evidence/FirstFew';
import { ConfirmToggle } from './ConfirmToggle';
import { ListedItem } from './ListedItem';

interface Props {
  row: FitRow;
  actions: RequirementActions;
}

const REASONS: Partial<Record<EvidenceSource, string>> = {
  learned: 'You confirmed this for a similar requirement',
  ai: 'Named by AI: check it',
  keyword: 'Only shares a keyword',
};

/** Lists a row's confirmed items, then its suggestions, each to confirm or dismiss in one tap. */
export function SuggestedEvidence({ row, actions }: Props): ReactElement {
  const { editAnswer, isDisabled } = actions;
  const confirmed = row.evidence.filter(({ source }) => source === 'confirmed');
  const suggested = row.evidence.filter(({ source }) => source !== 'confirmed');

  const renderItem = ({ item, source }: ListedEvidence): ReactElement => {
    const isConfirmed = source === 'confirmed';
    const setDecision = (decision: EvidenceDecision | undefined): void =>
      editAnswer({ evidenceIds: [item.id], decision });
    return (
      <ListedItem key={item.id} item={item} requirement={row.requirement} reason={REASONS[source]}>
        {!isConfirmed && (
          <IconButton
            icon="close"
            label={`Dismiss ${getEvidenceTitle(item)}`}
            disabled={isDisabled}
            onPress={() => setDecision('dismissed')}
          />
        )}
        <ConfirmToggle
          item={item}
          isConfirmed={isConfirmed}
          disabled={isDisabled}
          onPress={() => setDecision(isConfirmed ? undefined : 'confirmed')}
        />
      </ListedItem>
    );
  };

  if (row.evidence.length === 0) return <Muted>Nothing in your evidence looks related.</Muted>;
  return (
    <>
      {confirmed.length > 0 && (
        <View role="group" aria-label="Your evidence" style={arrange.tight}>
          <Muted variant="labelMedium">Your evidence</Muted>
          {confirmed.map(renderItem)}
        </View>
      )}
      {suggested.length > 0 && (
        <View role="group" aria-label="May be related" style={arrange.tight}>
          <Muted variant="labelMedium">May be related</Muted>
          <FirstFew items={suggested} count={3} style={arrange.tight}>
            {renderItem}
          </FirstFew>
        </View>
      )}
    </>
  );
}
