import { useCallback, useState, type ReactElement } from 'react';
import {
  createProfilePreview,
  isIncomplete,
  type PreviewItem,
  type ProfilePreview,
  type StoredCareer,
} from '@/domain/importing/career/preview/careerPreview';
import {
  convertUnplacedText,
  setItemsSelected,
  updateItem,
} from '@/domain/importing/career/preview/previewEdits';
import {
  countSelectedItems,
  groupPreviewItems,
} from '@/domain/importing/career/preview/previewGroups';
import { choose } from '@/hooks/feedback';
import type { CareerImportDraft } from '@/hooks/importing/careerImportDraft';
import { useCareerPreview } from '@/hooks/importing/useCareerPreview';
import { countOf } from '@/utils/text';
import { Screen } from '../../layout/Screen';
import { SaveBar } from '../SaveBar';
import { CompletedStep } from './CompletedStep';
import { ItemDialog } from './ItemDialog';
import { ItemGroupPanel } from './ItemGroupPanel';
import { PreviewNotices } from './PreviewNotices';
import { ProfileDialog } from './ProfileDialog';
import { ProfilePanel } from './ProfilePanel';
import { UnplacedPanel } from './UnplacedPanel';

interface Props {
  draft: CareerImportDraft;
  stored: StoredCareer;
  isRestored: boolean;
  onDiscarded: () => void;
}

function askAboutIncompleteItems(count: number): Promise<'skip' | 'edit' | undefined> {
  return choose({
    title: `${countOf(count, 'item needs', 'items need')} a detail`,
    message: 'What lacks a name, a title or a date can’t be imported until you add it.',
    choices: [
      { answer: 'skip', label: 'Import the rest' },
      { answer: 'edit', label: 'Fill in' },
    ],
  });
}

export function PreviewStep({ draft, stored, isRestored, onDiscarded }: Props): ReactElement {
  const { preview, updatePreview, saver, saveSelection, isSaved, discardPreview } =
    useCareerPreview(draft, stored, onDiscarded);
  // The dialog shows the first item. Submitting it advances to the next.
  const [editQueue, setEditQueue] = useState<PreviewItem[]>([]);
  const [textToConvert, setTextToConvert] = useState<string>();
  const [isEditingProfile, setIsEditingProfile] = useState(false);

  const editItem = useCallback((item: PreviewItem) => setEditQueue([item]), []);
  const selectItems = useCallback(
    (ids: readonly string[], selected: boolean) =>
      updatePreview((current) => setItemsSelected(current, ids, selected)),
    [updatePreview],
  );

  if (isSaved) return <CompletedStep preview={preview} />;

  const { profile, items, unplaced } = preview;
  const [editedItem, ...queuedItems] = editQueue;
  const incompleteItems = items.filter(isIncomplete);
  const incompleteCount = incompleteItems.length + (profile?.validationMessage ? 1 : 0);
  const isSaving = saver.progress !== undefined;

  const setProfile = (newProfile: ProfilePreview): void =>
    updatePreview((current) => ({ ...current, profile: newProfile }));

  const editIncompleteItems = (): void => {
    setIsEditingProfile(profile?.validationMessage !== undefined);
    setEditQueue(incompleteItems);
  };

  const confirmAndSave = async (): Promise<void> => {
    const answer = incompleteCount > 0 ? await askAboutIncompleteItems(incompleteCount) : 'skip';
    if (answer === 'edit') editIncompleteItems();
    if (answer === 'skip') saveSelection();
  };

  return (
    <Screen
      title="Check what was found"
      subtitle={draft.sourceName}
      back="/evidence"
      footer={
        <SaveBar
          saver={saver}
          count={countSelectedItems(preview)}
          noun="item"
          onSave={() => void confirmAndSave()}
          onStartAgain={discardPreview}
        />
      }
    >
      <PreviewNotices
        preview={preview}
        isRestored={isRestored}
        incompleteCount={incompleteCount}
        onFillIn={editIncompleteItems}
        disabled={isSaving}
      />
      {profile && (
        <ProfilePanel
          profile={profile}
          onSelect={(selected) => setProfile({ ...profile, selected })}
          onEdit={() => setIsEditingProfile(true)}
          disabled={isSaving}
        />
      )}
      {groupPreviewItems(items).map((group) => (
        <ItemGroupPanel
          key={group.kind}
          group={group}
          onSelect={selectItems}
          onEdit={editItem}
          disabled={isSaving}
        />
      ))}
      {unplaced.length > 0 && (
        <UnplacedPanel texts={unplaced} onAdd={setTextToConvert} disabled={isSaving} />
      )}

      {profile && isEditingProfile && (
        <ProfileDialog
          profile={profile}
          onClose={() => {
            setIsEditingProfile(false);
            setEditQueue([]);
          }}
          onSubmit={(fields) => {
            setProfile(createProfilePreview(fields, profile.base));
            setIsEditingProfile(false);
          }}
        />
      )}
      {editedItem && !isEditingProfile && (
        <ItemDialog
          key={editedItem.id}
          item={editedItem}
          items={items}
          onClose={() => setEditQueue([])}
          onSkip={queuedItems.length > 0 ? () => setEditQueue(queuedItems) : undefined}
          onSubmit={([fields = editedItem.fields]) => {
            updatePreview((current) => updateItem(current, editedItem, fields, stored.evidence));
            setEditQueue(queuedItems);
          }}
        />
      )}
      {textToConvert !== undefined && (
        <ItemDialog
          text={textToConvert}
          items={items}
          onClose={() => setTextToConvert(undefined)}
          onSubmit={(fieldsList) => {
            updatePreview((current) =>
              convertUnplacedText(current, textToConvert, fieldsList, stored.evidence),
            );
            setTextToConvert(undefined);
          }}
        />
      )}
    </Screen>
  );
}
