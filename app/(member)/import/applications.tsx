export { ImportApplicationsScreen as default } from '../../../src/components/importing/applications/ImportApplicationsScreen';
