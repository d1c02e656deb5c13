export { DeleteAccountScreen as default } from '../../../src/components/account/DeleteAccountScreen';
