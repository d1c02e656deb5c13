import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ImportedApplication } from '@/domain/importing/tracker/tracker';
import { getBody } from '@/domain/lines/lineText';
import { formatDay } from '@/utils/days';
import { Heading } from '../../display/Heading';
import { Muted } from '../../display/Muted';

interface Props {
  application: ImportedApplication;
}

const EXCERPT_LINE_COUNT = 4;

/** The parts of a row that the dialog shows but does not edit. */
export function RowExtras({ application }: Props): ReactNode {
  const { followUpDate, interviews = [], contacts = [], notes } = application;
  const extras = [
    { label: 'Follow-up', text: followUpDate && formatDay(followUpDate) },
    { label: 'Interviews', text: interviews.map(({ date }) => formatDay(date)).join(', ') },
    { label: 'Contacts', text: contacts.map(({ name }) => name).join(', ') },
    { label: 'Notes', text: notes.map(({ text }) => text).join('\n\n') },
    { label: 'Requirements', text: application.requirements.join('\n'), isExcerpt: true },
    { label: 'Posting text', text: application.postingText, isExcerpt: true },
    {
      label: 'Cover letter',
      text: application.letter && getBody(application.letter.lines),
      isExcerpt: true,
    },
  ].filter(({ text }) => text);
  if (extras.length === 0) return null;

  return (
    <>
      <Heading level={3}>Also imported</Heading>
      {extras.map(({ label, text, isExcerpt }) => (
        <View key={label}>
          <Muted variant="bodySmall">{label}</Muted>
          <Text variant="bodyMedium" numberOfLines={isExcerpt ? EXCERPT_LINE_COUNT : undefined}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}
