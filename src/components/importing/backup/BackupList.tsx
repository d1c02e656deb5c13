import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  BACKUP_PARTS,
  type BackupItem,
  type BackupPart,
  type Novelty,
} from '../../../domain/backup/backupItems';
import { arrange } from '../../../styles/arrange';
import { space } from '../../../styles/metrics';
import { TickAllHeading } from '../TickAllHeading';
import { TickRow } from '../TickRow';

interface Props {
  header: ReactElement;
  items: readonly BackupItem[];
  ticked: ReadonlySet<string>;
  onTick: (keys: readonly string[], ticked: boolean) => void;
  disabled: boolean;
}

const NOTES: Partial<Record<Novelty, string>> = {
  present: 'Already here',
  lookalike: 'Looks like one that you have',
  replacement: 'Replaces your profile',
};

export function BackupList({ header, items, ticked, onTick, disabled }: Props): ReactElement {
  const headingOf = (part: BackupPart): ReactElement => {
    const keys = items
      .filter((item) => item.part === part && item.novelty !== 'present')
      .map(({ key }) => key);
    return (
      <View style={styles.heading}>
        <TickAllHeading
          title={BACKUP_PARTS[part]}
          anyTicked={keys.some((key) => ticked.has(key))}
          onTick={(all) => onTick(keys, all)}
          disabled={disabled || keys.length === 0}
        />
      </View>
    );
  };

  return (
    <FlatList
      data={items}
      style={arrange.fill}
      contentContainerStyle={styles.content}
      windowSize={5}
      ListHeaderComponent={header}
      renderItem={({ item: { key, part, title, detail, novelty }, index }) => (
        <>
          {items[index - 1]?.part !== part && headingOf(part)}
          <TickRow
            title={title}
            detail={detail}
            note={NOTES[novelty]}
            ticked={ticked.has(key)}
            onTick={(isTicked) => onTick([key], isTicked)}
            disabled={disabled || novelty === 'present'}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  heading: { marginTop: space.lg },
});
