import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  /** The last is the main one. */
  choices: { answer: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

export interface FeedbackState {
  question?: Question & { submitAnswer: (answer?: string) => void };
  toast?: { text: string; shownAt: number; action?: { label: string; onPress: () => void } };
  /** The toast's distance from the bottom of the window. */
  toastOffset?: number;
}

export const useFeedbackStore = create<FeedbackState>(() => ({}));

/** Dismisses the open question and the snackbar, which the next user must not read. */
export function clearFeedback(): void {
  useFeedbackStore.getState().question?.submitAnswer();
  useFeedbackStore.setState({ toast: undefined });
}
