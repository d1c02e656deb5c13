export { TailorSetupScreen as default } from '../../../../src/components/tailoring/TailorSetupScreen';
