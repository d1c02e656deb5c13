import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SubmitState } from '../../hooks/account/usePasswordForm';
import { goBack } from '../../hooks/navigation';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Screen } from '../layout/Screen';

interface Props {
  title: string;
  form: SubmitState;
  submitLabel: string;
  destructive?: boolean;
  children: ReactNode;
}

export function PasswordFormScreen({
  title,
  form,
  submitLabel,
  destructive,
  children,
}: Props): ReactElement {
  return (
    <Screen
      title={title}
      back="/account"
      footer={
        <>
          {form.errorMessage !== undefined && <Notice tone="error">{form.errorMessage}</Notice>}
          <View style={arrange.actions}>
            <Button disabled={form.isSubmitting} onPress={() => goBack('/account')}>
              Cancel
            </Button>
            <Button
              mode="contained"
              destructive={destructive}
              loading={form.isSubmitting}
              disabled={form.isDisabled}
              onPress={form.submit}
            >
              {submitLabel}
            </Button>
          </View>
        </>
      }
    >
      {children}
    </Screen>
  );
}
