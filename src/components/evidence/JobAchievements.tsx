import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { listAchievements } from '../../domain/evidence/evidenceChanges';
import { BLANK_ACHIEVEMENT } from '../../domain/evidence/evidenceForm';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { TextField } from '../forms/TextField';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';
import { openEvidence } from './evidenceRoutes';
import type { InputsProps } from './inputs.types';
import { CATEGORY_WORDING, KIND_LOOKS } from './kindLooks';

/** A job's achievements, and new ones that are saved with it. */
export function JobAchievements({ form: { control }, evidence, item }: InputsProps): ReactElement {
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'achievements' });
  const { noun } = CATEGORY_WORDING[useWatch({ control, name: 'category' })];
  const saved = item ? listAchievements(item.id, evidence) : [];
  return (
    <Panel title={`Achievements in this ${noun}`} icon={KIND_LOOKS.achievement.icon}>
      {saved.length + rows.length === 0 && (
        <Muted>{`None yet. Each becomes a bullet under this ${noun} on your CV.`}</Muted>
      )}
      {saved.length > 0 && (
        <View>
          {saved.map((each) => (
            <Row
              key={each.id}
              title={each.text}
              subtitle={each.metric}
              onPress={() => openEvidence(each)}
            />
          ))}
        </View>
      )}
      {rows.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={[arrange.fill, arrange.tight]}>
            <TextField
              control={control}
              name={`achievements.${index}.text`}
              label={`New achievement ${index + 1}`}
              lines={2}
            />
            <TextField
              control={control}
              name={`achievements.${index}.metric`}
              label={`Metric ${index + 1} (optional)`}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove new achievement ${index + 1}`}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button
        mode="outlined"
        icon="plus"
        style={styles.add}
        onPress={() => append(BLANK_ACHIEVEMENT)}
      >
        Add achievement
      </Button>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, marginRight: -space.sm },
  add: { alignSelf: 'flex-start' },
});
