export { NewEvidenceScreen as default } from '../../../src/components/evidence/NewEvidenceScreen';
