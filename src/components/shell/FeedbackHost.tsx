import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { dismissToast, useFeedback } from '../../hooks/feedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius } from '../../styles/metrics';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

const MIN_TOAST_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export function FeedbackHost(): ReactElement {
  const { question, toast, toastOffset = 0 } = useFeedback();
  useAnnouncement(toast?.text);
  return (
    <>
      {question && (
        <Dialog
          title={question.title}
          onDismiss={() => question.submitAnswer()}
          actions={
            <>
              <Button onPress={() => question.submitAnswer()}>
                {question.cancelLabel ?? 'Cancel'}
              </Button>
              {question.choices.map(({ answer, label, destructive }, index) => (
                <Button
                  key={answer}
                  mode={index === question.choices.length - 1 ? 'contained' : 'text'}
                  destructive={destructive}
                  onPress={() => question.submitAnswer(answer)}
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
          // Overrides Paper's live region, which would repeat `useAnnouncement` on Android.
          accessibilityLiveRegion={undefined}
          onDismiss={dismissToast}
          duration={Math.max(
            MIN_TOAST_DURATION_MS * (toast.action ? 3 : 1),
            toast.text.length * READING_MS_PER_CHARACTER,
          )}
          action={toast.action}
          wrapperStyle={[styles.wrapper, { bottom: toastOffset }, !toast.action && styles.passive]}
          style={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // `toastOffset` includes the safe-area inset that Paper adds as padding.
  wrapper: { alignItems: 'center', paddingBottom: 0 },
  passive: { pointerEvents: 'none' },
  toast: { width: '92%', maxWidth: 480, borderRadius: radius.panel },
});
