export { NewCvScreen as default } from '../../../src/components/cv/NewCvScreen';
