import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Heading } from '../display/Heading';

// The server's ModelInput type, in words. Change both together.
const LISTS = [
  {
    title: 'What is sent',
    icon: 'arrow-top-right',
    tone: 'primary',
    items: [
      'Your evidence: jobs, achievements, education, courses, skills and tools. Hints and letters use all of it, even what you have hidden on a CV',
      'The role’s title, employer, requirements and posting text, with your fit labels and answers',
      'The visible text of the CV being tailored',
      'The cover letter being improved, without its recipient, greeting and sign-off',
    ],
  },
  {
    title: 'What is never sent',
    icon: 'lock-outline',
    tone: 'success',
    items: [
      'The name and contact details in your profile',
      'Your notes, contacts, salary notes and form answers',
    ],
  },
] as const;

export function WhatIsSent(): ReactElement {
  const { tones } = usePalette();
  return (
    <View style={arrange.stack}>
      {LISTS.map(({ title, icon, tone, items }) => (
        <View key={title} style={arrange.tight}>
          <Heading level={3}>{title}</Heading>
          <View role="list" style={arrange.tight}>
            {items.map((item) => (
              <View key={item} role="listitem" style={styles.item}>
                <Icon source={icon} size={20} color={tones[tone].foreground} />
                <Text variant="bodyMedium" style={arrange.fill}>
                  {item}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.sm },
});
