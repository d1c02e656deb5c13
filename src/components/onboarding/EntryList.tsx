import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BLANK_JOB, BLANK_STUDY, MAX_ENTRY_COUNT } from '../../domain/onboarding/firstCvForm';
import { notify } from '../../hooks/feedback';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Panel } from '../layout/Panel';
import type { StepProps } from './steps.types';

interface Props extends StepProps {
  name: 'jobs' | 'studies';
  /** What one entry is called. */
  noun: string;
  children: (index: number) => ReactNode;
}

export function EntryList({ form, name, noun, children }: Props): ReactElement {
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name });

  const removeEntry = (index: number): void => {
    const entry = form.getValues(`${name}.${index}`);
    remove(index);
    notify(`${noun} removed`, { label: 'Undo', onPress: () => insert(index, entry) });
  };

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = fields.length > 1 ? `${noun} ${index + 1}` : undefined;
        return (
          <Panel
            key={id}
            title={title}
            action={
              title && (
                <IconButton
                  icon="close"
                  label={`Remove ${title}`}
                  onPress={() => removeEntry(index)}
                />
              )
            }
          >
            {children(index)}
          </Panel>
        );
      })}
      {fields.length < MAX_ENTRY_COUNT && (
        <Button
          icon="plus"
          style={styles.add}
          onPress={() => append(name === 'jobs' ? BLANK_JOB : BLANK_STUDY)}
        >
          Add another
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
});
