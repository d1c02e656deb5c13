export { AccountScreen as default } from '../../../src/components/account/AccountScreen';
