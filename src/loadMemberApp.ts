import { provideLazyScreens } from './components/shell/createLazyRoute';
import type { MemberSync } from './sync/memberSync';

export async function loadMemberApp(): Promise<MemberSync> {
  const { LAZY_SCREENS, memberSync } = await import('./memberApp');
  provideLazyScreens(LAZY_SCREENS);
  return memberSync;
}
