import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { arrange } from '@/styles/arrange';
import { TOUCH_TARGET } from '@/styles/metrics';
import { APPLICATION_LIMITS } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Heading } from '../../display/Heading';
import { TextField } from '../../forms/TextField';
import { DesirableDialog } from './DesirableDialog';
import type { RoleFormProps } from './roleForm.types';

export function RequirementFields({ form }: RoleFormProps): ReactElement {
  const { control } = form;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasLines = useWatch({
    control,
    compute: (values) => (values.requirements + values.desirableRequirements).trim() !== '',
  });
  return (
    <>
      <View>
        <View style={[arrange.row, styles.header]}>
          <Heading variant="titleSmall" style={arrange.fill}>
            What they ask for
          </Heading>
          {hasLines && (
            <Button compact icon="swap-vertical" onPress={() => setIsDialogOpen(true)}>
              Mark desirable
            </Button>
          )}
        </View>
        <TextField
          control={control}
          name="requirements"
          label="Requirements"
          hint="The essentials, one to a line."
          lines={3}
        />
      </View>
      <TextField
        control={control}
        name="desirableRequirements"
        label="Desirable"
        hint={`Nice to have, one to a line. Both lists hold up to ${APPLICATION_LIMITS.requirements} in all.`}
        lines={1}
      />
      {isDialogOpen && <DesirableDialog form={form} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET },
});
