export { ReviewScreen as default } from '../../../../src/components/tailoring/ReviewScreen';
