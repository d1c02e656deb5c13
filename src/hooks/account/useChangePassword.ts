import { useNavigation } from 'expo-router';
import { passwordChangeSchema, type PasswordChange } from '../../domain/account/passwordForms';
import { changePassword } from '../../services/account/passwords';
import { notify } from '../feedback';
import { goBack } from '../navigation';
import { usePasswordForm, type PasswordForm } from './usePasswordForm';

export function useChangePassword(): PasswordForm<PasswordChange> {
  const navigation = useNavigation();
  return usePasswordForm<PasswordChange>({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '', repeatedPassword: '' },
    sendRequest: async ({ password, newPassword }) => {
      await changePassword(password, newPassword);
      notify('Your password has been changed.');
      if (navigation.isFocused()) goBack('/account');
    },
  });
}
