import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEvidenceTitle } from '@/domain/evidence/describe';
import { isDoubtful, type PreviewItem } from '@/domain/importing/career/preview/careerPreview';
import {
  convertSummaryToBullets,
  convertToGroup,
  findNextAchievement,
  splitAchievement,
  swapNames,
} from '@/domain/importing/career/preview/itemCorrections';
import {
  getGroupKey,
  GROUP_KEYS,
  GROUP_LABELS,
} from '@/domain/importing/career/preview/previewGroups';
import { describeItem } from '@/domain/importing/career/preview/updates';
import type { ItemActions } from '@/hooks/importing/useItemActions';
import { space } from '@/styles/metrics';
import type { EvidenceFields } from '@/types/evidence.types';
import { Button } from '../../controls/Button';
import { Menu } from '../../overlays/Menu';
import { GROUP_ICONS } from './groupIcons';
import { PreviewItemsContext } from './previewItemsContext';
import { SplitDialog } from './SplitDialog';

interface Props {
  item: PreviewItem;
  actions: ItemActions;
  /** Set where the row has no edit button of its own. */
  onEdit?: () => void;
}

interface Destination {
  label: string;
  icon: string;
  fields: EvidenceFields;
}

/** Lists the jobs that `item` can become an achievement of, and then the other kinds. */
function listDestinations(item: PreviewItem, items: readonly PreviewItem[]): Destination[] {
  const achievement = item.fields.kind === 'achievement' ? item.fields : undefined;
  const text = achievement?.text ?? describeItem(item.fields);
  const jobs = items
    .filter(
      ({ id, fields }) =>
        fields.kind === 'experience' && id !== item.id && id !== achievement?.experienceId,
    )
    .map((job): Destination => ({
      label: describeItem(job.fields) || 'Untitled job',
      icon: 'subdirectory-arrow-right',
      fields: { ...achievement, kind: 'achievement', text, experienceId: job.id },
    }));
  const groups = GROUP_KEYS.filter(
    (key) => key !== getGroupKey(item.fields) || achievement?.experienceId,
  ).map((key) => ({
    label: GROUP_LABELS[key].heading,
    icon: GROUP_ICONS[key],
    fields: convertToGroup(item.fields, key),
  }));
  return achievement ? [...jobs, ...groups] : [...groups, ...jobs];
}

/** The one-tap corrections of an item. Each can be undone from the snackbar. */
export function ItemCorrections({ item, actions, onEdit }: Props): ReactElement {
  const items = useContext(PreviewItemsContext);
  const [isChoosingWord, setIsChoosingWord] = useState(false);
  const { fields } = item;
  const replaceFields = (fieldsList: EvidenceFields[], undoMessage?: string): void =>
    actions.replaceFields(item, fieldsList, undoMessage);

  const splitBullet = (wordIndex?: number): void => {
    const parts = fields.kind === 'achievement' ? splitAchievement(fields, wordIndex) : [];
    setIsChoosingWord(parts.length < 2);
    if (parts.length > 1) replaceFields(parts, `Split into ${parts.length}`);
  };

  return (
    <View
      role="group"
      aria-label={`Corrections: ${getEvidenceTitle(fields)}`}
      style={styles.buttons}
    >
      {isDoubtful(item) && (
        <Button compact icon="check" onPress={() => replaceFields([fields])}>
          It’s right
        </Button>
      )}
      {onEdit && (
        <Button compact icon="pencil-outline" onPress={onEdit}>
          Edit
        </Button>
      )}
      {(fields.kind === 'experience' || fields.kind === 'education') && (
        <Button
          compact
          icon="swap-vertical"
          accessibilityLabel={
            fields.kind === 'education'
              ? 'Swap qualification and institution'
              : 'Swap title and employer'
          }
          onPress={() => replaceFields([swapNames(fields)], 'Swapped')}
        >
          Swap
        </Button>
      )}
      {fields.kind === 'achievement' && fields.text.includes(' ') && (
        <Button compact icon="arrow-split-horizontal" onPress={() => splitBullet()}>
          Split
        </Button>
      )}
      {fields.kind === 'achievement' && findNextAchievement(items, item) && (
        <Button compact icon="arrow-collapse-vertical" onPress={() => actions.joinWithNext(item)}>
          Join with next
        </Button>
      )}
      <Menu
        label="Move to"
        items={listDestinations(item, items).map(({ label, icon, fields: movedFields }) => ({
          label,
          icon,
          onPress: () => replaceFields([movedFields], `Moved to ${label}`),
        }))}
        trigger={(openMenu) => (
          <Button compact icon="arrow-right" onPress={openMenu}>
            Move
          </Button>
        )}
      />
      {fields.kind === 'experience' && fields.summary !== '' && (
        <Button
          compact
          icon="format-list-bulleted"
          onPress={() =>
            replaceFields(convertSummaryToBullets(item.id, fields), 'Made into bullets')
          }
        >
          Summary to bullets
        </Button>
      )}
      {isChoosingWord && (
        <SplitDialog
          text={getEvidenceTitle(fields)}
          onSplit={splitBullet}
          onClose={() => setIsChoosingWord(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginLeft: -space.xs },
});
