import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BACKUP_PARTS,
  type BackupItem,
  type BackupPart,
  type Novelty,
} from '@/domain/backup/backupItems';
import type { BackupImportState } from '@/hooks/backup/useBackupImport';
import { space } from '@/styles/metrics';
import { formatCount } from '@/utils/text';
import { PreviewList } from '../PreviewList';
import { TickAllHeading } from '../TickAllHeading';
import { TickRow } from '../TickRow';

interface Props {
  header: ReactNode;
  backupImport: BackupImportState;
}

const NOVELTY_LABELS: Partial<Record<Novelty, string>> = {
  present: 'Already here',
  incomplete: 'The rest is already here',
  lookalike: 'Looks like one that you already have',
  replacement: 'Replaces your profile',
};

function getRowKey({ key }: BackupItem): string {
  return key;
}

export function BackupList({ header, backupImport }: Props): ReactElement {
  const { items, selectedKeys, setSelected, isSaving } = backupImport;

  const renderHeading = (part: BackupPart): ReactElement => {
    const partItems = items.filter((item) => item.part === part);
    const selectableItems = partItems.filter(({ novelty }) => novelty !== 'present');
    return (
      <View style={styles.heading}>
        <TickAllHeading
          title={
            part === 'profile'
              ? BACKUP_PARTS[part]
              : `${BACKUP_PARTS[part]} (${formatCount(partItems.length)})`
          }
          anyTicked={selectableItems.some(({ key }) => selectedKeys.has(key))}
          onTick={(isSelected) => setSelected(selectableItems, isSelected)}
          disabled={isSaving || selectableItems.length === 0}
        />
      </View>
    );
  };

  return (
    <PreviewList
      header={header}
      rows={items}
      getRowKey={getRowKey}
      renderRow={(item, index) => (
        <>
          {items[index - 1]?.part !== item.part && renderHeading(item.part)}
          <TickRow
            title={item.title}
            detail={item.detail}
            note={NOVELTY_LABELS[item.novelty]}
            ticked={selectedKeys.has(item.key)}
            onTick={(isSelected) => setSelected([item], isSelected)}
            disabled={isSaving || item.novelty === 'present'}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, paddingLeft: space.xs },
});
