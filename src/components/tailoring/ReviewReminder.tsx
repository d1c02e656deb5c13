import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useHighlightStyles } from '../../hooks/tailoring/useHighlightStyles';
import { Notice } from '../display/Notice';

/** The fixed reminder above the cards, which also explains the highlights. */
export function ReviewReminder(): ReactElement {
  const { marked, warned } = useHighlightStyles();
  return (
    <Notice
      tone="info"
      icon="eye-check-outline"
      title="Check each suggestion against your real experience"
    >
      <Text variant="bodyMedium" style={marked}>
        Underlined words
      </Text>
      {' are not in the line’s source, and '}
      <Text variant="bodyMedium" style={warned}>
        warned words
      </Text>
      {' may be untrue. Untick a line to leave it out.'}
    </Notice>
  );
}
