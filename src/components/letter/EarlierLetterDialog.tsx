import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEarlierLetters, type EarlierLetter } from '../../hooks/letter/useEarlierLetters';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { dayOf, formatDay } from '../../utils/days';
import { PanelContent } from '../applications/detail/PanelContent';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Muted } from '../display/Muted';
import { SearchField } from '../forms/SearchField';
import { Dialog } from '../overlays/Dialog';

interface Props {
  applicationId: string;
  onChoose: (earlier: EarlierLetter) => void;
  onClose: () => void;
}

function getEmptyMessage(hasQuery: boolean, hasMore: boolean): string {
  if (hasMore) return 'Your most recent applications have no letter.';
  return hasQuery ? 'No letter matches.' : 'You have no other letter yet.';
}

export function EarlierLetterDialog({ applicationId, onChoose, onClose }: Props): ReactElement {
  const [search, setSearch] = useState({ query: '' });
  const { query } = useDebouncedValue(search);
  const { letters, loadMore } = useEarlierLetters(applicationId, query);

  const renderLetter = (earlier: EarlierLetter): ReactElement => (
    <Row
      key={earlier.application.id}
      icon="email-outline"
      title={earlier.application.title}
      subtitle={`${earlier.application.employer} · ${formatDay(dayOf(earlier.letter.updatedAt))}`}
      onPress={() => onChoose(earlier)}
    />
  );

  return (
    <Dialog
      title="Start from an earlier letter"
      onDismiss={onClose}
      actions={<Button onPress={onClose}>Cancel</Button>}
    >
      <Muted>You get a copy with this role, employer and contact in it.</Muted>
      <SearchField
        label="Search by role or employer"
        value={search.query}
        onChangeText={(text) => setSearch({ query: text })}
      />
      <PanelContent from={letters}>
        {(items) =>
          items.length > 0 ? (
            <View>{items.map(renderLetter)}</View>
          ) : (
            <Muted>{getEmptyMessage(query.trim() !== '', loadMore !== undefined)}</Muted>
          )
        }
      </PanelContent>
      {loadMore && <Button onPress={loadMore}>Look further back</Button>}
    </Dialog>
  );
}
