import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { CV_LIMITS } from '@/types/cv.types';
import { requiredText } from '@/types/fields.types';
import { TextField } from '../../forms/TextField';
import { Button } from '../../controls/Button';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  title: string;
  heading: string;
  onChosen: (heading: string) => void;
  onClose: () => void;
}

const resolver = standardSchemaResolver(
  v.object({ heading: requiredText(CV_LIMITS.heading, 'Enter a heading.') }),
);

export function HeadingDialog({ title, heading, onChosen, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { heading } });
  const submit = (): void =>
    void handleSubmit((chosen) => {
      onClose();
      onChosen(chosen.heading);
    })();
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Cancel</Button>
          <Button mode="contained" onPress={submit}>
            Done
          </Button>
        </>
      }
    >
      <TextField
        control={control}
        name="heading"
        label="Heading"
        hint="Such as Projects, Languages or Volunteering."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
