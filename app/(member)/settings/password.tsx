export { ChangePasswordScreen as default } from '../../../src/components/account/ChangePasswordScreen';
