import { create } from 'zustand';
import type { SentRequest } from '../domain/tailoring/runProgress';

/** By user, and by the CV or application asked about. A request outlives the screen that sent it. */
export const useAiRequestsStore = create<Record<string, SentRequest | undefined>>(() => ({}));
