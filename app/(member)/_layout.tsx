import { createLazyRoute } from '../../src/components/shell/createLazyRoute';

export default createLazyRoute('MemberShell');
