import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { Note } from '@/types/application.types';
import { dayOf, formatDay } from '@/utils/days';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Muted } from '../../display/Muted';

interface Props {
  note: Note;
  onEdit: () => void;
}

/** A note with more characters than this starts truncated to `COLLAPSED_LINE_COUNT` lines. */
const COLLAPSE_THRESHOLD = 700;
const COLLAPSED_LINE_COUNT = 6;

export function NoteRow({ note: { text, createdAt }, onEdit }: Props): ReactElement {
  const offline = useOffline();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSE_THRESHOLD;
  const dateLabel = formatDay(dayOf(createdAt));
  return (
    <View style={styles.row}>
      <View style={[arrange.fill, arrange.tight]}>
        <Muted variant="labelSmall">{dateLabel}</Muted>
        <Text
          variant="bodyMedium"
          selectable
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {text}
        </Text>
        {isCollapsible && (
          <Button onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
            {isExpanded ? 'Read less' : 'Read more'}
          </Button>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={`Edit note of ${dateLabel}`}
        disabled={offline}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -space.sm },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.md },
});
