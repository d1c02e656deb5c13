export { EditEvidenceScreen as default } from '../../../src/components/evidence/EditEvidenceScreen';
