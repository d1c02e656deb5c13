export { SentCopyScreen as default } from '../../../../../src/components/sent/SentCopyScreen';
