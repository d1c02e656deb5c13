import type { ReactElement } from 'react';
import { View } from 'react-native';
import { buildTelUri, buildMailtoUri } from '@/domain/applications/contactLinks';
import { openUri } from '@/hooks/applications/externalActions';
import { useOffline } from '@/hooks/useOffline';
import type { Contact } from '@/types/application.types';
import { IconButton } from '../../controls/IconButton';
import { Row } from '../../controls/Row';
import { DetailRow } from './DetailRow';

interface Props {
  contact: Contact;
  onEdit?: () => void;
}

export function ContactRow({ contact: { name, role, email, phone }, onEdit }: Props): ReactElement {
  const offline = useOffline();
  const telUri = phone && buildTelUri(phone);
  return (
    <View>
      <Row
        icon="account-outline"
        title={name}
        subtitle={role}
        trailing={
          onEdit && (
            <IconButton
              icon="pencil-outline"
              label={`Edit ${name}`}
              disabled={offline}
              onPress={onEdit}
            />
          )
        }
      />
      {email && (
        <DetailRow
          icon="email-outline"
          text={email}
          onPress={() => openUri(buildMailtoUri(email))}
        />
      )}
      {phone && (
        <DetailRow
          icon="phone-outline"
          text={phone}
          onPress={telUri ? () => openUri(telUri) : undefined}
        />
      )}
    </View>
  );
}
