import type { Status } from '@/types/application.types';
import type { Tone } from '@/styles/theme';

export const STATUS_STYLES: Record<Status, { tone: Tone; icon: string }> = {
  saved: { tone: 'neutral', icon: 'bookmark-outline' },
  applied: { tone: 'info', icon: 'send-outline' },
  interviewing: { tone: 'primary', icon: 'account-voice' },
  offer: { tone: 'success', icon: 'trophy-outline' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};
