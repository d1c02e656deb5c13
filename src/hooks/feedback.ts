// The app's one dialog for questions and its one snackbar, the same on every platform.
import { useFeedbackStore, type FeedbackState, type Question } from '../store/feedbackStore';

export function useFeedback(): FeedbackState {
  return useFeedbackStore();
}

/** Resolves with the answer, or with `undefined` if the user backs out. */
export function choose<Answer extends string>(
  question: Question<Answer>,
): Promise<Answer | undefined> {
  useFeedbackStore.getState().question?.submitAnswer();
  return new Promise((resolve) => {
    const submitAnswer = (chosen?: string): void => {
      useFeedbackStore.setState({ question: undefined });
      resolve(question.choices.find(({ answer }) => answer === chosen)?.answer);
    };
    useFeedbackStore.setState({ question: { ...question, submitAnswer } });
  });
}

interface Confirmation extends Omit<Question, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Confirmation): Promise<boolean> {
  return (
    (await choose({
      ...question,
      choices: [{ answer: 'yes', label: confirmLabel, destructive }],
    })) === 'yes'
  );
}

export function notify(text: string, action?: { label: string; onPress: () => void }): void {
  useFeedbackStore.setState({ toast: { text, action, shownAt: Date.now() } });
}

export function setToastOffset(toastOffset: number): void {
  useFeedbackStore.setState({ toastOffset });
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: undefined });
}
