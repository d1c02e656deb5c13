export { PrivacyScreen as default } from '../../../src/components/account/PrivacyScreen';
