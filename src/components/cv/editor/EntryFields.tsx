import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getValidationError } from '@/domain/cv/limits';
import { arrange } from '@/styles/arrange';
import { cvEntrySchema, type CvEntry, type CvSection, type SectionKind } from '@/types/cv.types';
import { Input } from '../../forms/Input';
import { PeriodFields } from './PeriodFields';

interface Props {
  section: CvSection;
  entry: CvEntry;
  readOnly: boolean;
  autoFocus: boolean;
  onEdit: (change: (section: CvSection) => CvSection, undoGroup?: string) => void;
}

const JOB_LABELS = { title: 'Job title', organisation: 'Employer', current: 'I work here now' };

const LABELS_BY_KIND: Partial<Record<SectionKind, typeof JOB_LABELS>> = {
  volunteering: { title: 'Role', organisation: 'Organisation', current: 'I volunteer here now' },
  projects: {
    title: 'Project',
    organisation: 'Organisation',
    current: 'I am still working on this',
  },
  education: { title: 'Qualification', organisation: 'Institution', current: 'I study here now' },
};

export function EntryFields({ autoFocus, ...props }: Props): ReactElement {
  const { section, entry, readOnly, onEdit } = props;
  const labels = LABELS_BY_KIND[section.kind] ?? JOB_LABELS;
  const renderInput = (
    name: 'title' | 'organisation' | 'location',
    label: string,
  ): ReactElement => (
    <Input
      label={label}
      value={entry[name] ?? ''}
      error={getValidationError(cvEntrySchema.entries[name], entry[name])}
      readOnly={readOnly}
      autoCapitalize="words"
      autoFocus={autoFocus && name === 'title'}
      onChangeText={(text) =>
        onEdit((current) => ({ ...current, entry: { ...entry, [name]: text } }), name)
      }
    />
  );
  return (
    <View style={arrange.stack}>
      {renderInput('title', labels.title)}
      {renderInput('organisation', labels.organisation)}
      {renderInput('location', 'Location')}
      <PeriodFields {...props} currentLabel={labels.current} />
    </View>
  );
}
