import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { WhatIsSent } from '../tailoring/WhatIsSent';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" back="/account">
      <Notice tone="success" icon="shield-check-outline" title="In short">
        No other user can see your data, and Meritfolio sends nothing to employers. It has no
        advertising, analytics or crash reporting.
      </Notice>
      <Panel title="On the server" icon="database-outline">
        <Text variant="bodyMedium">
          Your e-mail, plan, AI consent and usage, and everything that you save, are stored in
          Google’s Firebase. Firebase also checks your password, and sees your IP address when the
          app connects.
        </Text>
        <Text variant="bodyMedium">
          Your data is encrypted in transit and in storage, but not end to end: the people who run
          this service can reach it.
        </Text>
      </Panel>
      <Panel title="On this device" icon="cellphone">
        <Text variant="bodyMedium">
          The app keeps your sign-in, a copy of your data for reading offline, text that you have
          not saved yet and, on a phone, the files that you export. It never stores your password.
        </Text>
        <Text variant="bodyMedium">
          Signing out erases all of that. Your display settings stay, and so does any file that you
          saved or shared outside the app.
        </Text>
        <Text variant="bodyMedium">
          A file that you import is read on the device. Only what you choose to save from it is
          uploaded. PDF and Word files are made on the device too.
        </Text>
      </Panel>
      <Panel title="When you use AI help" icon="creation">
        <Text variant="bodyMedium">
          Text goes to an AI service only after you allow it, and only when you ask for suggestions
          or hints. The people who run this service choose the provider, whose terms decide how long
          it keeps that text. Withdrawing consent stops new requests at once.
        </Text>
        <WhatIsSent />
      </Panel>
      <Panel title="Your choices" icon="account-outline">
        <Text variant="bodyMedium">
          On the Account tab you can download your data or delete your account at any time. Deleting
          removes your sign-in and every record from the database. If the people who run this
          service keep backups or server logs, those expire on their own schedule.
        </Text>
        <Text variant="bodyMedium">
          Sign out on your other devices before you delete, so that no unsaved text stays on them.
        </Text>
      </Panel>
    </Screen>
  );
}
