import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyTypedPeriod,
  getTypedPeriod,
  readPeriod,
  type DateField,
  type Period,
} from '@/domain/cv/period';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { CV_LIMITS, type CvEntry, type CvSection } from '@/types/cv.types';
import { Input } from '../../forms/Input';
import { TickBox } from '../../forms/TickBox';

interface Props {
  section: CvSection;
  entry: CvEntry;
  currentLabel: string;
  readOnly: boolean;
  onEdit: (change: (section: CvSection) => CvSection, undoGroup?: string) => void;
}

/** The field that has the focus. */
interface ActiveField {
  name: DateField;
  text: string;
  /** The dates when it took the focus. They stand for as long as `text` is unreadable. */
  initialPeriod: Period;
}

export function PeriodFields({
  section,
  entry,
  currentLabel,
  readOnly,
  onEdit,
}: Props): ReactElement {
  const [activeField, setActiveField] = useState<ActiveField>();
  const storedTexts = getTypedPeriod(entry, section.unreadableDates);
  const typed = activeField
    ? { ...storedTexts, [activeField.name]: activeField.text }
    : storedTexts;
  const { errors } = readPeriod(typed, entry);

  const setDateText = (name: DateField, text: string, undoGroup?: string): void => {
    if (activeField?.name === name) setActiveField({ ...activeField, text });
    const fallback = activeField?.initialPeriod ?? entry;
    onEdit((current) => applyTypedPeriod(current, { ...typed, [name]: text }, fallback), undoGroup);
  };

  const renderInput = (name: DateField, label: string): ReactElement => (
    <Input
      label={label}
      placeholder="May 2022"
      value={typed[name]}
      error={activeField?.name === name ? undefined : errors[name]}
      maxLength={CV_LIMITS.typedDate}
      readOnly={readOnly}
      style={arrange.fill}
      onFocus={() => setActiveField({ name, text: typed[name], initialPeriod: entry })}
      onBlur={() => setActiveField((field) => (field?.name === name ? undefined : field))}
      onChangeText={(text) => setDateText(name, text, 'dates')}
    />
  );

  return (
    <>
      <View style={styles.pair}>
        {renderInput('startDate', 'Start')}
        {renderInput('endDate', 'End')}
      </View>
      <TickBox
        label={currentLabel}
        checked={entry.current}
        disabled={readOnly}
        onChange={(current) =>
          setDateText('endDate', getTypedPeriod({ ...entry, current }, undefined).endDate)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
});
