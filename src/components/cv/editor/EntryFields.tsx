import type { ReactElement } from 'react';
import { View } from 'react-native';
import { problemWith } from '../../../domain/cv/limits';
import { arrange } from '../../../styles/arrange';
import { cvEntrySchema, type CvEntry } from '../../../types/cv.types';
import { Input } from '../../forms/Input';
import { TickBox } from '../../forms/TickBox';
import { PeriodFields } from './PeriodFields';

interface Props {
  entry: CvEntry;
  isJob: boolean;
  readOnly: boolean;
  onChange: (facts: Partial<CvEntry>, field?: string) => void;
}

export function EntryFields({ entry, isJob, readOnly, onChange }: Props): ReactElement {
  const field = (name: 'title' | 'organisation' | 'location', label: string): ReactElement => (
    <Input
      label={label}
      value={entry[name] ?? ''}
      error={problemWith(cvEntrySchema.entries[name], entry[name])}
      readOnly={readOnly}
      autoFocus={name === 'title'}
      onChangeText={(text) => onChange({ [name]: text }, name)}
    />
  );
  return (
    <View style={arrange.stack}>
      {field('title', isJob ? 'Job title' : 'Qualification')}
      {field('organisation', isJob ? 'Employer' : 'Institution')}
      {field('location', 'Location')}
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
