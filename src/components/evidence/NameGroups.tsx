import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEvidenceSubtitle, getEvidenceTitle } from '../../domain/evidence/describe';
import {
  isLanguage,
  listGroupableItems,
  listGroups,
  type NameGroup,
} from '../../domain/evidence/groups';
import type { HubSection } from '../../domain/evidence/hubSections';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Heading } from '../display/Heading';
import { CHIP_LIST_STYLE, EvidenceChip } from './EvidenceChip';
import { openEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';
import { GroupDialog } from './GroupDialog';

interface Props {
  section: HubSection;
  /** A search result holds only some of a group's items, so its groups cannot be edited. */
  isSearchResult: boolean;
}

function ChipList({ items }: { items: readonly Evidence[] }): ReactElement {
  return (
    <FirstFew items={items} count={20} style={CHIP_LIST_STYLE}>
      {(item) => (
        <EvidenceChip
          key={item.id}
          label={getEvidenceTitle(item)}
          detail={getEvidenceSubtitle(item)}
          onPress={() => openEvidence(item)}
        />
      )}
    </FirstFew>
  );
}

/** Shows skills or tools as chips under their groups, with languages last. */
export function NameGroups({ section: { kind, items }, isSearchResult }: Props): ReactElement {
  const [editing, setEditing] = useState<{ group?: NameGroup }>();
  const isOffline = useOffline();
  const groupableItems = listGroupableItems(items);
  const languages = items.filter(isLanguage);
  return (
    <View style={styles.groups}>
      {listGroups(items).map((group) => (
        <View key={group.name}>
          {group.name !== '' && (
            <View style={arrange.row}>
              <Heading level={3} style={[arrange.fill, styles.heading]}>
                {group.name}
              </Heading>
              {!isSearchResult && (
                <View style={styles.edit}>
                  <IconButton
                    icon="pencil-outline"
                    label={`Edit the group ${group.name}`}
                    disabled={isOffline}
                    onPress={() => setEditing({ group })}
                  />
                </View>
              )}
            </View>
          )}
          <ChipList items={group.items} />
        </View>
      ))}
      {languages.length > 0 && (
        <View>
          <Heading level={3} style={styles.heading}>
            Languages
          </Heading>
          <ChipList items={languages} />
        </View>
      )}
      {!isSearchResult && groupableItems.length > 1 && (
        <Button disabled={isOffline} style={styles.add} onPress={() => setEditing({})}>
          {`Group ${kind}s`}
        </Button>
      )}
      {editing && (
        <GroupDialog
          kind={kind}
          items={groupableItems}
          group={editing.group}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

// The touch targets overlap their neighbours' spacing, so that headings keep an even rhythm.
const styles = StyleSheet.create({
  groups: { gap: space.xs },
  heading: { paddingTop: space.sm },
  edit: { marginBottom: -space.sm, marginRight: -space.sm },
  add: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
