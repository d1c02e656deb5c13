export { ProfileFormScreen as default } from '../../../src/components/evidence/ProfileFormScreen';
