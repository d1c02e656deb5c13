import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { formatStatusQuestion, isStatusAnswerRequired } from '@/domain/importing/tracker/questions';
import { DEFAULT_STATUSES } from '@/domain/importing/tracker/tracker';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { arrange } from '@/styles/arrange';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { Panel } from '../../layout/Panel';

interface Props {
  preview: TrackerPreviewState;
}

export function StatusQuestion({ preview }: Props): ReactNode {
  const { reading, draft, updateDraft, isSaving } = preview;
  const question = formatStatusQuestion(reading);
  if (!question) return null;

  return (
    <Panel title="About your statuses" icon="flag-outline">
      <View style={arrange.tight}>
        <Text variant="bodyMedium">{question}</Text>
        <ChoiceChips
          label="Status for rows that have none"
          options={DEFAULT_STATUSES.map((value) => ({
            value,
            label: STATUS_LABELS[value],
            disabled: isSaving,
          }))}
          value={draft.defaultStatus ?? (isStatusAnswerRequired(reading) ? undefined : 'saved')}
          onChange={(defaultStatus) => updateDraft((current) => ({ ...current, defaultStatus }))}
        />
      </View>
    </Panel>
  );
}
