import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ProfileForm } from '../../domain/evidence/profileForm';
import type { ProfileFields } from '../../types/profile.types';
import { KEYBOARDS } from '../forms/keyboards';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';

interface Props {
  form: UseFormReturn<ProfileForm, unknown, ProfileFields>;
}

export function ProfileInputs({ form }: Props): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        {...getNextFieldProps(form, 'headline')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="headline"
        label="Headline (optional)"
        {...getNextFieldProps(form, 'email')}
        hint="The line under your name, such as “Registered nurse”."
      />
      <TextField
        control={control}
        name="email"
        label="E-mail (optional)"
        {...getNextFieldProps(form, 'phone')}
        autoComplete="email"
        {...KEYBOARDS.email}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        {...getNextFieldProps(form, 'location')}
        autoComplete="tel"
        {...KEYBOARDS.phone}
      />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        {...getNextFieldProps(form, 'links')}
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
        name="extraLine"
        label="Extra line (optional)"
        {...getNextFieldProps(form, 'summary')}
        hint="Printed under your contact details: a registration number, a work permit."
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
