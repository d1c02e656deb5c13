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
          The app keeps your sign-in, a copy of your data for reading offline, and any text or
          changes that are not saved yet. The phone app also keeps your reminders and the files that
          you export. Your password is never stored.
        </Text>
        <Text variant="bodyMedium">
          Signing out erases all of that. This device’s settings stay, and so does any file that you
          saved or shared outside the app. If you are signed out from elsewhere, unsaved text stays
          here for when you sign in again.
        </Text>
        <Text variant="bodyMedium">
          A file that you import is read on the device. Only what you choose to save from it is
          uploaded. PDF and Word files are made on the device too.
        </Text>
      </Panel>
      <Panel title="Links, reminders and your calendar" icon="bell-outline">
        <Text variant="bodyMedium">
          The phone app fetches a posting’s page only when you choose “Read the page”. That site
          sees your IP address, as on any visit, and gets nothing from your account.
        </Text>
        <Text variant="bodyMedium">
          Reminders are set on your phone, not sent from a server. They can show the job title and
          employer on your lock screen.
        </Text>
        <Text variant="bodyMedium">
          “Add to calendar” passes one event to your calendar: the job title, employer, time, place
          and link. It stays there until you delete it. Meritfolio never reads your calendar.
        </Text>
      </Panel>
      <Panel title="When you use AI help" icon="creation">
        <Text variant="bodyMedium">
          Text goes to an AI service only after you allow it, and only when you ask it to tailor a
          CV, improve a letter or refine hints. The people who run this service choose the provider,
          whose terms decide how long it keeps that text. Withdrawing consent stops new requests at
          once.
        </Text>
        <WhatIsSent />
      </Panel>
      <Panel title="When you delete" icon="delete-outline">
        <Text variant="bodyMedium">
          Deleting an item erases its contents. Its reference number and the time stay for 90 days,
          so that your other devices learn that it is gone. The words of deleted evidence stay in
          the documents, earlier versions, sent copies and AI suggestions that used them.
        </Text>
        <Text variant="bodyMedium">
          On the Account tab you can download your data or delete your account at any time. Deleting
          it removes your sign-in and every record from the database. Your other devices erase their
          copies when they next open the app online. If the people who run this service keep backups
          or server logs, those expire on their own schedule.
        </Text>
      </Panel>
    </Screen>
  );
}
