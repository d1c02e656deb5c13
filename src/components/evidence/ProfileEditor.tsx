import type { ReactElement } from 'react';
import { useProfileEditor } from '../../hooks/evidence/useProfileEditor';
import type { Profile } from '../../types/profile.types';
import { FormScreen } from '../forms/FormScreen';
import { KEYBOARDS } from '../forms/keyboards';
import { TextField } from '../forms/TextField';
import { Muted } from '../layout/Muted';

interface Props {
  profile: Profile | undefined;
}

export function ProfileEditor({ profile }: Props): ReactElement {
  const editor = useProfileEditor(profile);
  const { control } = editor.form;
  return (
    <FormScreen editor={editor} title="Profile" back="/evidence">
      <Muted>
        This heads every CV and letter. Your name and contact details never go to the AI.
      </Muted>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="headline"
        label="Headline (optional)"
        hint="The line under your name, such as “Registered nurse”."
      />
      <TextField
        control={control}
        name="email"
        label="E-mail (optional)"
        autoComplete="email"
        {...KEYBOARDS.email}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        autoComplete="tel"
        {...KEYBOARDS.phone}
      />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="links"
        label="Links (optional)"
        hint="One to a line: LinkedIn, a portfolio, your own site."
        lines={2}
        {...KEYBOARDS.link}
      />
      <TextField
        control={control}
        name="summary"
        label="Summary (optional)"
        hint="Each new CV opens with this, and you can tailor it there."
        lines={4}
      />
    </FormScreen>
  );
}
