import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getEvidenceSubtitle, getEvidenceTitle, KIND_LABELS } from '../../domain/evidence/describe';
import { buildHubSections, searchSections } from '../../domain/evidence/hubSections';
import type { FitRow } from '../../domain/fit/assessFit';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { FirstFew } from '../evidence/FirstFew';
import { SearchField } from '../forms/SearchField';
import { Dialog } from '../overlays/Dialog';

interface Props {
  row: FitRow;
  onChoose: (item: Evidence) => void;
  onClose: () => void;
}

export function ChooseEvidenceDialog({ row, onChoose, onClose }: Props): ReactElement {
  const evidence = useEvidence().value;
  const [query, setQuery] = useState('');
  const allSections = useMemo(() => buildHubSections(evidence ?? []), [evidence]);
  const sections = searchSections(allSections, query);

  const renderItem = (item: Evidence): ReactElement => {
    const isConfirmed = row.answer === 'confirmed' && row.support.includes(item);
    const chooseItem = (): void => {
      onChoose(item);
      onClose();
    };
    return (
      <Row
        key={item.id}
        icon={isConfirmed ? 'check-circle' : 'plus-circle-outline'}
        tone={isConfirmed ? 'success' : 'primary'}
        title={getEvidenceTitle(item)}
        subtitle={isConfirmed ? 'Already confirmed' : getEvidenceSubtitle(item)}
        trailing={null}
        onPress={isConfirmed ? undefined : chooseItem}
      />
    );
  };

  return (
    <Dialog
      title="Choose evidence"
      onDismiss={onClose}
      actions={<Button onPress={onClose}>Cancel</Button>}
    >
      <Muted numberOfLines={3}>{row.requirement}</Muted>
      <SearchField label="Search evidence" value={query} onChangeText={setQuery} />
      {sections.length === 0 && (
        <Muted>
          {query.trim() ? 'No evidence matches. Try fewer words.' : 'You have no evidence yet.'}
        </Muted>
      )}
      {sections.map(({ kind, items }) => (
        <View key={kind}>
          <Heading level={3}>{KIND_LABELS[kind].section}</Heading>
          <FirstFew items={items} count={12}>
            {renderItem}
          </FirstFew>
        </View>
      ))}
    </Dialog>
  );
}
