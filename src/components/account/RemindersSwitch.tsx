import type { ReactNode } from 'react';
import { setRemindersEnabled, useRemindersEnabled } from '../../hooks/reminders/useReminderSetting';
import { SwitchRow } from '../controls/SwitchRow';

export function RemindersSwitch(): ReactNode {
  const isEnabled = useRemindersEnabled();
  return (
    <SwitchRow
      icon="bell-outline"
      title="Reminders"
      subtitle="For interviews, deadlines, follow-ups and offer replies, on this phone."
      value={isEnabled}
      onToggle={() => void setRemindersEnabled(!isEnabled)}
    />
  );
}
