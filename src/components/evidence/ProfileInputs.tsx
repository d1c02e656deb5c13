import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { ProfileForm } from '../../domain/evidence/profileForm';
import type { ProfileFields } from '../../types/profile.types';
import { KEYBOARDS } from '../forms/keyboards';
import { TextField } from '../forms/TextField';

interface Props {
  control: Control<ProfileForm, unknown, ProfileFields>;
}

export function ProfileInputs({ control }: Props): ReactElement {
  return (
    <>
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
    </>
  );
}
