export { EditRoleScreen as default } from '../../../../src/components/applications/editor/EditRoleScreen';
