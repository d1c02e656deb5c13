import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDateQuestions, getYearEndOptions } from '@/domain/importing/tracker/questions';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { arrange } from '@/styles/arrange';
import { today } from '@/utils/days';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { Panel } from '../../layout/Panel';

interface Props {
  preview: TrackerPreviewState;
}

const DAY_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

export function DateQuestions({ preview }: Props): ReactNode {
  const { draft, updateDraft, isSaving: disabled } = preview;
  const questions = formatDateQuestions(preview.reading.questions);
  if (!questions.dayOrder && !questions.yearEnd) return null;

  return (
    <Panel title="About your dates" icon="calendar-alert">
      {questions.dayOrder !== undefined && (
        <View style={arrange.tight}>
          <Text variant="bodyMedium">{questions.dayOrder}</Text>
          <ChoiceChips
            label="Order of day and month"
            options={DAY_ORDER_OPTIONS.map((option) => ({ ...option, disabled }))}
            value={draft.dayOrder}
            onChange={(dayOrder) => updateDraft((current) => ({ ...current, dayOrder }))}
          />
        </View>
      )}
      {questions.yearEnd !== undefined && (
        <View style={arrange.tight}>
          <Text variant="bodyMedium">{questions.yearEnd}</Text>
          <ChoiceChips
            label="Year"
            options={getYearEndOptions(today(), preview.reading.rows).map((option) => ({
              ...option,
              disabled,
            }))}
            value={draft.yearEnd}
            onChange={(yearEnd) => updateDraft((current) => ({ ...current, yearEnd }))}
          />
        </View>
      )}
    </Panel>
  );
}
