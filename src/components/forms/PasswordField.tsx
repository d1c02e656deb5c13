import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
