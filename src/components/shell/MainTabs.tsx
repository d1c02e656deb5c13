import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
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
      screenLayout={({ navigation, route, children }) => {
        const { routes, index } = navigation.getState();
        return (
          <View style={routes[index]?.key === route.key ? arrange.fill : styles.inactive}>
            {children}
          </View>
        );
      }}
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar
            current={state.routes[state.index]?.name}
            onSelect={(name) => {
              // `useScrollToTop` listens for this event.
              const target = state.routes.find((route) => route.name === name)?.key;
              navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
              navigation.navigate(name);
            }}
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
  // In a browser, Tab would reach an inactive screen's controls. On a phone the navigator detaches
  // the screen, and `display: 'none'` would destroy its native views and their scroll offsets.
  inactive: Platform.select<ViewStyle>({ web: { display: 'none' }, default: { flex: 1 } }),
});
