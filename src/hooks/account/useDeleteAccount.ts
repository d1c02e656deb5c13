import { reauthenticationSchema, type Reauthentication } from '../../domain/account/passwordForms';
import { reauthenticateUser } from '../../services/account/passwords';
import { deleteAccount } from '../../sync/session';
import { confirm } from '../feedback';
import { usePasswordForm, type PasswordForm } from './usePasswordForm';

const CONFIRMATION = {
  title: 'Delete your account for good?',
  message: 'Your account and everything in it will be erased. Nobody can bring it back.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

export function useDeleteAccount({
  isBlocked,
}: {
  isBlocked: boolean;
}): PasswordForm<Reauthentication> {
  return usePasswordForm<Reauthentication>({
    schema: reauthenticationSchema,
    defaultValues: { password: '' },
    isBlocked,
    // A password manager can fill and submit the form in one tap.
    confirmRequest: () => confirm(CONFIRMATION),
    sendRequest: async ({ password }) => {
      await reauthenticateUser(password);
      await deleteAccount();
    },
  });
}
