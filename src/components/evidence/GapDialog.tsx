import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findGapSuggestions, type Gap, type GapSource } from '../../domain/fit/commonGaps';
import { useGapActions } from '../../hooks/fit/useGapActions';
import { arrange } from '../../styles/arrange';
import type { Evidence } from '../../types/evidence.types';
import { countOf, truncateText } from '../../utils/text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Muted } from '../display/Muted';
import { ConfirmToggle } from '../fit/ConfirmToggle';
import { ListedItem } from '../fit/ListedItem';
import { Dialog } from '../overlays/Dialog';
import { addEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';

interface Props {
  gap: Gap;
  evidence: readonly Evidence[];
  onClose: () => void;
}

const MAX_TITLE_LENGTH = 60;

export function GapDialog({ gap, evidence, onClose }: Props): ReactElement {
  const { term, askedBy } = gap;
  const { confirmItem, isDisabled } = useGapActions(gap);
  const suggestions = findGapSuggestions(gap, evidence);

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const openFitRow = ({ application: { id }, requirement }: GapSource): void =>
    router.push({ pathname: '/applications/[id]/fit', params: { id, requirement } });
  // Matching words alone would not lift a "real gap" answer, so the new item is confirmed for it.
  const markedSource = askedBy.find(({ isMarked }) => isMarked);
  const addEvidenceForGap = (): void =>
    addEvidence({
      name: term,
      requirement: (markedSource ?? askedBy[0])?.requirement,
      ...(markedSource && { applicationId: markedSource.application.id }),
    });

  return (
    <Dialog
      title={truncateText(term, MAX_TITLE_LENGTH)}
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Close</Button>
          <Button mode="contained" disabled={isDisabled} onPress={closeAndRun(addEvidenceForGap)}>
            Add evidence
          </Button>
        </>
      }
    >
      {suggestions.length > 0 && (
        <View style={arrange.tight}>
          <Muted variant="labelMedium">
            May be related. Confirming one answers each requirement below.
          </Muted>
          {suggestions.map((item) => (
            <ListedItem key={item.id} item={item} requirement={term} onOpen={onClose}>
              <ConfirmToggle
                item={item}
                isConfirmed={false}
                disabled={isDisabled}
                onPress={closeAndRun(() => confirmItem(item))}
              />
            </ListedItem>
          ))}
        </View>
      )}
      <View>
        <Muted variant="labelMedium">{`Asked for by ${countOf(askedBy.length, 'role')}`}</Muted>
        <FirstFew items={askedBy} count={5}>
          {(source) => (
            <Row
              key={source.application.id}
              title={`${source.application.title} · ${source.application.employer}`}
              subtitle={source.requirement}
              subtitleLineCount={2}
              onPress={closeAndRun(() => openFitRow(source))}
            />
          )}
        </FirstFew>
      </View>
    </Dialog>
  );
}
