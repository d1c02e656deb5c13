import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ProfilePreview } from '@/domain/importing/career/preview/careerPreview';
import { space } from '@/styles/metrics';
import { Muted } from '../../display/Muted';
import { Tag } from '../../display/Tag';
import { Panel } from '../../layout/Panel';
import { TickRow } from '../TickRow';

interface Props {
  profile: ProfilePreview;
  onSelect: (selected: boolean) => void;
  onEdit: () => void;
  disabled: boolean;
}

export function ProfilePanel({ profile, onSelect, onEdit, disabled }: Props): ReactElement {
  const { name, headline, email, phone, location, links, extraLine, summary } = profile.fields;
  const contactDetails = [email, phone, location, ...links, extraLine].filter(Boolean).join('\n');
  return (
    <Panel title="Profile" icon="account-outline">
      {profile.base && (
        <Muted>This fills the gaps in your profile. What you have written stays.</Muted>
      )}
      <View style={styles.row}>
        <TickRow
          title={name || 'No name'}
          titleVariant="titleMedium"
          detail={headline}
          needs={profile.validationMessage}
          ticked={profile.selected}
          onTick={onSelect}
          onEdit={onEdit}
          disabled={disabled}
        >
          {profile.doubts?.map((doubt) => (
            <Tag key={doubt} label={doubt} tone="warning" icon="help-circle-outline" />
          ))}
        </TickRow>
      </View>
      {contactDetails !== '' && <Muted>{contactDetails}</Muted>}
      {summary !== undefined && (
        <Text variant="bodyMedium" numberOfLines={4}>
          {summary}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -space.xs, marginRight: -space.md, marginVertical: -space.xs },
});
