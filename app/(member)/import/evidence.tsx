export { EvidenceImportScreen as default } from '../../../src/components/importing/evidence/EvidenceImportScreen';
