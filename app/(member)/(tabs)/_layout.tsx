import { createLazyRoute } from '@/components/shell/createLazyRoute';

export default createLazyRoute('MainTabs');
