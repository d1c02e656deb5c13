import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatApplicationCount } from '@/domain/applications/bulkActions';
import {
  FILTER_FIELD_LABELS,
  FILTER_FIELDS,
  getFilterOptions,
} from '@/domain/applications/labelFilter';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import type { Application } from '@/types/application.types';
import { formatCount, truncateText } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Heading } from '../../display/Heading';
import { Muted } from '../../display/Muted';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  applications: readonly Application[];
  search: ApplicationSearch;
  onClose: () => void;
}

/** A longer label would overflow its chip on a phone. */
const MAX_LABEL_LENGTH = 24;
const MAX_OPTION_COUNT = 30;

export function FilterDialog({ applications, search, onClose }: Props): ReactElement {
  const { labelFilter, setLabelFilter, results } = search;
  const options = useMemo(() => getFilterOptions(applications), [applications]);
  const fields = FILTER_FIELDS.filter((field) => options[field].length > 0);
  return (
    <Dialog
      title="Filter"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={() => setLabelFilter({})}>Clear</Button>
          <Button mode="contained" onPress={onClose}>
            {`Show ${formatApplicationCount(results.length)}`}
          </Button>
        </>
      }
    >
      {fields.length === 0 && (
        <Muted>
          Give an application a priority, a source or tags when you edit it, and you can filter by
          them here.
        </Muted>
      )}
      {fields.map((field) => (
        <View key={field}>
          <Heading level={3}>{FILTER_FIELD_LABELS[field]}</Heading>
          <ChoiceChips
            label={FILTER_FIELD_LABELS[field]}
            options={[
              { value: '', label: 'Any' },
              ...options[field].slice(0, MAX_OPTION_COUNT).map(({ label, count }) => ({
                value: label,
                label: `${truncateText(label, MAX_LABEL_LENGTH)} (${formatCount(count)})`,
              })),
            ]}
            value={labelFilter[field] ?? ''}
            onChange={(label) => setLabelFilter({ ...labelFilter, [field]: label || undefined })}
          />
          {options[field].length > MAX_OPTION_COUNT && (
            <Muted variant="bodySmall">These are the most used. Search finds the rest.</Muted>
          )}
        </View>
      ))}
    </Dialog>
  );
}
