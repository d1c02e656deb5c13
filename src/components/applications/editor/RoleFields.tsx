import type { ReactElement } from 'react';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';
import { FieldPair } from './FieldPair';
import { PasteTarget } from './PasteTarget';
import type { AdvertFormProps } from './roleForm.types';
import { Suggestions } from './Suggestions';

interface Props extends AdvertFormProps {
  onSubmit: () => void;
  autoFocus?: boolean;
}

/** The two fields that every application needs. */
export function RoleFields({ onSubmit, autoFocus, ...props }: Props): ReactElement {
  const { form, reader } = props;
  return (
    <FieldPair>
      <Suggestions {...props} name="title">
        <PasteTarget onPaste={reader.pasteIfEmpty}>
          <TextField
            control={form.control}
            name="title"
            label="Job title"
            autoFocus={autoFocus}
            autoCapitalize="words"
            {...getNextFieldProps(form, 'employer')}
          />
        </PasteTarget>
      </Suggestions>
      <Suggestions {...props} name="employer">
        <TextField
          control={form.control}
          name="employer"
          label="Employer"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      </Suggestions>
    </FieldPair>
  );
}
