export { HelpScreen as default } from '../../../src/components/account/HelpScreen';
