export { LetterScreen as default } from '../../../../src/components/letter/LetterScreen';
