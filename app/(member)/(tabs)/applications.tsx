export { TrackerScreen as default } from '../../../src/components/applications/list/TrackerScreen';
