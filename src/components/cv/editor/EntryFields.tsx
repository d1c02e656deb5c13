import type { ReactElement } from 'react';
import { View } from 'react-native';
import { problemWith } from '@/domain/cv/limits';
import { arrange } from '@/styles/arrange';
import { cvEntrySchema, type CvEntry } from '@/types/cv.types';
import { Input } from '../../forms/Input';
import { TickBox } from '../../forms/TickBox';
import { PeriodFields } from './PeriodFields';

interface Props {
  entry: CvEntry;
  isJob: boolean;
  readOnly: boolean;
  autoFocus: boolean;
  onChange: (fields: Partial<CvEntry>, field?: string) => void;
}

export function EntryFields({ entry, isJob, readOnly, autoFocus, onChange }: Props): ReactElement {
  const renderInput = (
    name: 'title' | 'organisation' | 'location',
    label: string,
  ): ReactElement => (
    <Input
      label={label}
      value={entry[name] ?? ''}
      error={problemWith(cvEntrySchema.entries[name], entry[name])}
      readOnly={readOnly}
      autoCapitalize="words"
      autoFocus={autoFocus && name === 'title'}
      onChangeText={(text) => onChange({ [name]: text }, name)}
    />
  );
  return (
    <View style={arrange.stack}>
      {renderInput('title', isJob ? 'Job title' : 'Qualification')}
      {renderInput('organisation', isJob ? 'Employer' : 'Institution')}
      {renderInput('location', 'Location')}
      <PeriodFields
        entry={entry}
        readOnly={readOnly}
        onChange={(period) => onChange(period, 'dates')}
      />
      <TickBox
        label={isJob ? 'I work here now' : 'I study here now'}
        checked={entry.current}
        disabled={readOnly}
        onChange={(current) => onChange({ current, endDate: undefined })}
      />
    </View>
  );
}
