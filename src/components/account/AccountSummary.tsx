import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';
import { getInitials } from '../../domain/account/initials';
import { useProfile } from '../../hooks/evidence/useEvidence';
import { useAccount } from '../../hooks/useAccount';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { dayOf, formatDay } from '../../utils/days';
import { Loaded } from '../display/Loaded';
import { Muted } from '../display/Muted';
import { Tag } from '../display/Tag';

export function AccountSummary(): ReactElement {
  const palette = usePalette();
  const loadedAccount = useAccount();
  const name = useProfile().value?.name;
  return (
    <Loaded from={loadedAccount}>
      {(account) =>
        account && (
          <View style={styles.summary}>
            <View aria-hidden>
              <Avatar.Text
                size={88}
                label={getInitials(name, account.email)}
                color={palette.onPrimary}
                maxFontSizeMultiplier={1}
                labelStyle={styles.initials}
              />
            </View>
            <View style={styles.identity}>
              {name !== undefined && (
                <Text variant="headlineSmall" style={styles.centred}>
                  {name}
                </Text>
              )}
              <Muted variant="bodyLarge" selectable style={styles.centred}>
                {account.email}
              </Muted>
            </View>
            <Tag
              icon="account-clock-outline"
              label={`Joined ${formatDay(dayOf(account.createdAt))}`}
            />
          </View>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  initials: { fontSize: 36, lineHeight: 48 },
  identity: { alignSelf: 'stretch' },
  centred: { textAlign: 'center' },
});
