import { provideLazyScreens } from './components/shell/createLazyRoute';
import { provideIconPaths } from './components/shell/PaperIcon';
import type { MemberSync } from './sync/memberSync';

export async function loadMemberApp(): Promise<MemberSync> {
  const { iconPaths, LAZY_SCREENS, memberSync } = await import('./memberApp');
  provideIconPaths(iconPaths);
  provideLazyScreens(LAZY_SCREENS);
  return memberSync;
}
