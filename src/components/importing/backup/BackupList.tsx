import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKUP_PARTS, type BackupItem, type Novelty } from '@/domain/backup/backupItems';
import type { BackupImportState } from '@/hooks/backup/useBackupImport';
import { space, TOUCH_TARGET } from '@/styles/metrics';
import { formatCount } from '@/utils/text';
import { Heading } from '../../display/Heading';
import { PreviewList } from '../PreviewList';
import { TickAllHeading } from '../TickAllHeading';
import { TickRow } from '../TickRow';

interface Props {
  header: ReactNode;
  backupImport: BackupImportState;
}

const NOVELTY_LABELS: Partial<Record<Novelty, string>> = {
  incomplete: 'The rest is already here',
  lookalike: 'Looks like one that you already have',
  replacement: 'Replaces your profile',
};

function getRowKey({ key }: BackupItem): string {
  return key;
}

function isPresent({ novelty }: BackupItem): boolean {
  return novelty === 'present';
}

function getSectionName(item: BackupItem): string {
  return isPresent(item) ? 'Already here' : BACKUP_PARTS[item.part];
}

/** Lists what can be restored, by part, and then what the account already has. */
export function BackupList({ header, backupImport }: Props): ReactElement {
  const { items, selectedKeys, setSelected, isSaving } = backupImport;
  const rows = useMemo(
    () => [...items.filter((item) => !isPresent(item)), ...items.filter(isPresent)],
    [items],
  );

  const renderHeading = (item: BackupItem, previousItem: BackupItem | undefined): ReactNode => {
    const name = getSectionName(item);
    if (previousItem && getSectionName(previousItem) === name) return null;
    const sectionItems = rows.filter((row) => getSectionName(row) === name);
    const title =
      name === BACKUP_PARTS.profile ? name : `${name} (${formatCount(sectionItems.length)})`;
    return (
      <View style={styles.heading}>
        {isPresent(item) || sectionItems.length === 1 ? (
          <Heading>{title}</Heading>
        ) : (
          <TickAllHeading
            title={title}
            anyTicked={sectionItems.some(({ key }) => selectedKeys.has(key))}
            onTick={(isSelected) => setSelected(sectionItems, isSelected)}
            disabled={isSaving}
          />
        )}
      </View>
    );
  };

  return (
    <PreviewList
      header={header}
      rows={rows}
      getRowKey={getRowKey}
      renderRow={(item, index) => (
        <>
          {renderHeading(item, rows[index - 1])}
          <TickRow
            title={item.title}
            detail={item.detail}
            note={NOVELTY_LABELS[item.novelty]}
            ticked={selectedKeys.has(item.key)}
            onTick={(isSelected) => setSelected([item], isSelected)}
            disabled={isSaving || isPresent(item)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: space.sm,
    paddingLeft: space.xs,
  },
});
