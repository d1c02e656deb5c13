export { MemberShell as default } from '../../src/components/shell/MemberShell';
