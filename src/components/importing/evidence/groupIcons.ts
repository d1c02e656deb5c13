import type { GroupKey } from '@/domain/importing/career/preview/previewGroups';
import { KIND_LOOKS } from '../../evidence/kindLooks';

export const GROUP_ICONS: Record<GroupKey, string> = {
  experience: KIND_LOOKS.experience.icon,
  volunteering: 'hand-heart-outline',
  project: 'lightbulb-outline',
  achievement: KIND_LOOKS.achievement.icon,
  education: KIND_LOOKS.education.icon,
  course: KIND_LOOKS.course.icon,
  skill: KIND_LOOKS.skill.icon,
  tool: KIND_LOOKS.tool.icon,
  language: 'translate',
};
