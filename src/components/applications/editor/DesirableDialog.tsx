import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  formatRequirementLists,
  parseRequirementsText,
} from '@/domain/applications/requirementsText';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { TickBox } from '../../forms/TickBox';
import { Dialog } from '../../overlays/Dialog';
import type { RoleFormProps } from './roleForm.types';

interface Props extends RoleFormProps {
  onClose: () => void;
}

/** Moves requirements between the form's essential and desirable lists. */
export function DesirableDialog({ form, onClose }: Props): ReactElement {
  // Read once, so that a row keeps its position when it is ticked.
  const [requirements] = useState(() => [
    ...new Set(
      form.getValues(['requirements', 'desirableRequirements']).flatMap(parseRequirementsText),
    ),
  ]);
  const desirable = parseRequirementsText(
    useWatch({ control: form.control, name: 'desirableRequirements' }),
  );

  const setDesirable = (requirement: string, isDesirable: boolean): void => {
    const others = desirable.filter((each) => each !== requirement);
    const lists = formatRequirementLists(
      requirements,
      isDesirable ? [...others, requirement] : others,
    );
    form.setValue('requirements', lists.requirements);
    form.setValue('desirableRequirements', lists.desirableRequirements);
  };

  return (
    <Dialog
      title="Which are only desirable?"
      onDismiss={onClose}
      actions={
        <Button mode="contained" onPress={onClose}>
          Done
        </Button>
      }
    >
      <Muted>The rest count as essential, and come first when you assess your fit.</Muted>
      {requirements.map((requirement) => (
        <TickBox
          key={requirement}
          label={requirement}
          labelVariant="bodyMedium"
          checked={desirable.includes(requirement)}
          onChange={(isDesirable) => setDesirable(requirement, isDesirable)}
        />
      ))}
    </Dialog>
  );
}
