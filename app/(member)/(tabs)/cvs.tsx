export { CvsScreen as default } from '../../../src/components/cv/CvsScreen';
