export { AddRoleScreen as default } from '../../../src/components/applications/editor/AddRoleScreen';
