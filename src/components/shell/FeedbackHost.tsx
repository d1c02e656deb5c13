import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { dismissToast, useFeedback } from '../../hooks/feedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../layout/Button';
import { Dialog } from '../layout/Dialog';

const LEAST_TOAST_MS = 3000;
const READING_MS_PER_LETTER = 70;

export function FeedbackHost(): ReactElement {
  const { question, toast } = useFeedback();
  useAnnouncement(toast?.text);
  return (
    <>
      {question && (
        <Dialog
          title={question.title}
          onDismiss={() => question.settle()}
          actions={
            <>
              <Button onPress={() => question.settle()}>{question.cancelLabel ?? 'Cancel'}</Button>
              {question.choices.map(({ answer, label, destructive }, index) => (
                <Button
                  key={answer}
                  mode={index === question.choices.length - 1 ? 'contained' : 'text'}
                  destructive={destructive}
                  onPress={() => question.settle(answer)}
                >
                  {label}
                </Button>
              ))}
            </>
          }
        >
          <Text variant="bodyMedium">{question.message}</Text>
        </Dialog>
      )}
      {toast && (
        <Snackbar
          key={toast.shownAt}
          visible
          role="alert"
          onDismiss={dismissToast}
          duration={Math.max(
            LEAST_TOAST_MS * (toast.action ? 2 : 1),
            toast.text.length * READING_MS_PER_LETTER,
          )}
          action={toast.action}
          wrapperStyle={[styles.place, !toast.action && styles.passive]}
          style={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar, and above a form's Save button.
  place: { bottom: 72, alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  toast: { width: '92%', maxWidth: 480 },
});
