import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { DESTINATIONS } from './destinations';
import { TabBar } from './TabBar';

export function MainTabs(): ReactElement {
  const { wide } = useWindowClass();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      // A browser would let the keyboard reach a tab that merely lies behind another.
      screenLayout={({ navigation, route, children }) => {
        const { routes, index } = navigation.getState();
        return (
          <View style={routes[index]?.key === route.key ? arrange.fill : styles.behind}>
            {children}
          </View>
        );
      }}
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar
            current={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {DESTINATIONS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  behind: { display: 'none' },
});
