import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Accordion } from '../controls/Accordion';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { HELP_TOPICS } from './helpTopics';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help" back="/account">
      {HELP_TOPICS.map(({ title, icon, entries }) => (
        <Panel key={title} title={title} icon={icon}>
          <View>
            {entries.map(({ question, answer }) => (
              <Accordion key={question} title={question}>
                <Text variant="bodyMedium">{answer}</Text>
              </Accordion>
            ))}
          </View>
        </Panel>
      ))}
    </Screen>
  );
}
