import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestSignOut } from '../../hooks/account/requestSignOut';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';
import { Screen } from '../layout/Screen';
import { AccountSummary } from './AccountSummary';
import { AppearancePicker } from './AppearancePicker';
import { ConsentSwitch } from './ConsentSwitch';
import { DownloadsPanel } from './DownloadsPanel';
import { PlanPanel } from './PlanPanel';
import { RecordCountTiles } from './RecordCountTiles';
import { RemindersSwitch } from './RemindersSwitch';
import { WebsiteNote } from './WebsiteNote';

export function AccountScreen(): ReactElement {
  return (
    <Screen title="Account">
      <AccountSummary />
      <PlanPanel />
      <RecordCountTiles />
      <Panel title="Settings">
        <View>
          <ConsentSwitch />
          <RemindersSwitch />
          <AppearancePicker />
          <Row
            icon="key-outline"
            title="Change password"
            onPress={() => router.push('/settings/password')}
          />
        </View>
      </Panel>
      <DownloadsPanel />
      <Panel title="Help and privacy">
        <View>
          <Row
            icon="help-circle-outline"
            title="Help"
            onPress={() => router.push('/settings/help')}
          />
          <Row
            icon="shield-check-outline"
            title="Privacy"
            onPress={() => router.push('/settings/privacy')}
          />
          <Row
            icon="delete-forever-outline"
            tone="error"
            title="Delete account"
            onPress={() => router.push('/settings/delete-account')}
          />
        </View>
      </Panel>
      <WebsiteNote />
      <Button mode="outlined" icon="logout" onPress={() => void requestSignOut()}>
        Sign out
      </Button>
      <Muted variant="bodySmall" style={styles.version}>
        Meritfolio {Constants.expoConfig?.version}
      </Muted>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
