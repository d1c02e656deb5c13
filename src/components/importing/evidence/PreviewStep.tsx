import { useCallback, useState, type ReactElement } from 'react';
import {
  createProfilePreview,
  isDoubtful,
  isIncomplete,
  type CareerImportDraft,
  type PreviewItem,
  type ProfilePreview,
  type StoredCareer,
} from '@/domain/importing/career/preview/careerPreview';
import { convertUnplacedText } from '@/domain/importing/career/preview/previewEdits';
import {
  countSelectedItems,
  groupPreviewItems,
} from '@/domain/importing/career/preview/previewGroups';
import { choose } from '@/hooks/feedback';
import { useCareerPreview } from '@/hooks/importing/useCareerPreview';
import { useItemActions } from '@/hooks/importing/useItemActions';
import { useLatestRef } from '@/hooks/useLatestRef';
import { useRowLimit } from '@/hooks/useRowLimit';
import { countOf } from '@/utils/text';
import { TickBox } from '../../forms/TickBox';
import { Panel } from '../../layout/Panel';
import { Screen } from '../../layout/Screen';
import { SaveBar } from '../SaveBar';
import { CompletedStep } from './CompletedStep';
import { ItemDialog } from './ItemDialog';
import { ItemGroupPanel } from './ItemGroupPanel';
import { PreviewItemsContext } from './previewItemsContext';
import { PreviewNotices } from './PreviewNotices';
import { ProfileDialog } from './ProfileDialog';
import { ProfilePanel } from './ProfilePanel';
import { UnplacedPanel } from './UnplacedPanel';
import { UpdatesPanel } from './UpdatesPanel';

interface Props {
  draft: CareerImportDraft;
  stored: StoredCareer;
  isRestored: boolean;
  onDiscarded: () => void;
}

function askBeforeImport(
  incompleteCount: number,
  doubtfulCount: number,
): Promise<'skip' | 'edit' | undefined> {
  if (doubtfulCount === 0) {
    return choose({
      title: `${countOf(incompleteCount, 'item needs', 'items need')} a detail`,
      message: 'What lacks a name, a title or a date can’t be imported until you add it.',
      choices: [
        { answer: 'skip', label: 'Import the rest' },
        { answer: 'edit', label: 'Fill in' },
      ],
    });
  }
  return choose({
    title: `${countOf(doubtfulCount, 'item')} may be misread`,
    message:
      'Your CVs are built from what you import, so a mistake here would reach them.' +
      (incompleteCount > 0
        ? ` ${countOf(incompleteCount, 'item lacks', 'items lack')} a detail, and will stay out.`
        : ''),
    choices: [
      { answer: 'skip', label: 'Import anyway' },
      { answer: 'edit', label: 'Check' },
    ],
  });
}

export function PreviewStep({ draft, stored, isRestored, onDiscarded }: Props): ReactElement {
  const {
    preview,
    updates,
    updatePreview,
    offersFirstCv,
    saver,
    saveSelection,
    result,
    discardPreview,
  } = useCareerPreview(draft, stored, onDiscarded);
  // The dialog shows the first item. Submitting it advances to the next.
  const [editQueue, setEditQueue] = useState<PreviewItem[]>([]);
  const [textToConvert, setTextToConvert] = useState<string>();
  // As it was when its dialog opened, so that a change stored since is not taken for an edit.
  const [editedProfile, setEditedProfile] = useState<ProfilePreview>();
  const saveSelectionRef = useLatestRef(saveSelection);

  const editItem = useCallback((item: PreviewItem) => setEditQueue([item]), []);
  const actions = useItemActions(updatePreview, stored.evidence);
  const groups = groupPreviewItems(preview.items);
  const groupLimit = useRowLimit(groups.length, 1);

  if (result) return <CompletedStep result={result} />;

  const { profile, items, unplaced } = preview;
  const [editedItem, ...queuedItems] = editQueue;
  const isProfileIncomplete = profile?.validationMessage !== undefined;
  const isProfileDoubtful = profile !== undefined && isDoubtful(profile);
  const incompleteCount = items.filter(isIncomplete).length + Number(isProfileIncomplete);
  const doubtfulCount = items.filter(isDoubtful).length + Number(isProfileDoubtful);
  const updatedIds = new Set(updates.map(({ record }) => record.id));
  const isSaving = saver.progress !== undefined;

  const setProfile = (newProfile: ProfilePreview): void =>
    updatePreview((current) => ({ ...current, profile: newProfile }));

  const selectUpdate = (key: string, selected: boolean): void =>
    updatePreview((current) => ({
      ...current,
      updateChoices: { ...current.updateChoices, [key]: selected },
    }));

  const startEditQueue = (
    includesProfile: boolean,
    predicate: (item: PreviewItem) => boolean,
  ): void => {
    setEditedProfile(includesProfile ? profile : undefined);
    setEditQueue(items.filter(predicate));
  };

  const confirmAndSave = async (): Promise<void> => {
    const hasQuestions = incompleteCount + doubtfulCount > 0;
    const answer = hasQuestions ? await askBeforeImport(incompleteCount, doubtfulCount) : 'skip';
    if (answer === 'edit')
      startEditQueue(
        isProfileIncomplete || isProfileDoubtful,
        (item) => isIncomplete(item) || isDoubtful(item),
      );
    if (answer === 'skip') saveSelectionRef.current();
  };

  return (
    <Screen
      title="Check what was found"
      subtitle={draft.sourceName}
      back="/evidence"
      width={preview.outline ? 'wide' : 'readable'}
      footer={
        <SaveBar
          saver={saver}
          count={countSelectedItems(preview, updates)}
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
        doubtfulCount={doubtfulCount}
        hasUpdates={updates.length > 0}
        onFillIn={() => startEditQueue(isProfileIncomplete, isIncomplete)}
        onCheck={() => startEditQueue(isProfileDoubtful, isDoubtful)}
        disabled={isSaving}
      />
      {updates.length > 0 && (
        <UpdatesPanel updates={updates} onSelect={selectUpdate} disabled={isSaving} />
      )}
      {profile && (
        <ProfilePanel
          profile={profile}
          onSelect={(selected) => setProfile({ ...profile, selected })}
          onEdit={() => setEditedProfile(profile)}
          disabled={isSaving}
        />
      )}
      <PreviewItemsContext value={items}>
        {groups.slice(0, groupLimit).map((group) => (
          <ItemGroupPanel
            key={group.key}
            group={group}
            updatedIds={updatedIds}
            actions={actions}
            onEdit={editItem}
            disabled={isSaving}
          />
        ))}
      </PreviewItemsContext>
      {unplaced.length > 0 && (
        <UnplacedPanel texts={unplaced} onAdd={setTextToConvert} disabled={isSaving} />
      )}
      {offersFirstCv && (
        <Panel>
          <TickBox
            label="Make my first CV from this"
            detail="It keeps this CV’s order, headings and language."
            checked={!preview.skipsFirstCv}
            onChange={(checked) =>
              updatePreview((current) => ({ ...current, skipsFirstCv: !checked }))
            }
            disabled={isSaving}
          />
        </Panel>
      )}

      {editedProfile && (
        <ProfileDialog
          profile={editedProfile}
          onClose={() => {
            setEditedProfile(undefined);
            setEditQueue([]);
          }}
          onSubmit={(fields) => {
            setProfile({
              ...createProfilePreview(fields, editedProfile.base),
              sourceLines: editedProfile.sourceLines,
            });
            setEditedProfile(undefined);
          }}
        />
      )}
      {editedItem && !editedProfile && (
        <ItemDialog
          key={editedItem.id}
          item={editedItem}
          items={items}
          onClose={() => setEditQueue([])}
          onSkip={queuedItems.length > 0 ? () => setEditQueue(queuedItems) : undefined}
          onSubmit={([fields = editedItem.fields]) => {
            actions.replaceFields(editedItem, [fields]);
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
