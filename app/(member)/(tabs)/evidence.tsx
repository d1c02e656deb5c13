export { EvidenceScreen as default } from '../../../src/components/evidence/EvidenceScreen';
