import { create } from 'zustand';
import type { IncomingShare } from '../domain/sharing/incomingShare';

/** What another app has shared. It waits here, through sign-in, until its screen takes it. */
export const useShareStore = create<{ share?: IncomingShare }>(() => ({}));
