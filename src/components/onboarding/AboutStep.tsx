import type { ReactElement } from 'react';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import type { StepProps } from './steps.types';

export function AboutStep({ form }: StepProps): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="profile.name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'profile.email')}
      />
      <TextField
        control={control}
        name="profile.email"
        label="E-mail (optional)"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextFieldProps(form, 'profile.phone')}
      />
      <TextField
        control={control}
        name="profile.phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        {...getNextFieldProps(form, 'profile.location')}
      />
      <TextField
        control={control}
        name="profile.location"
        label="Town or city (optional)"
        autoCapitalize="words"
      />
    </>
  );
}
