import { useState, type ReactElement } from 'react';
import { useOffline } from '@/hooks/useOffline';
import { APPLICATION_LIMITS, type Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { ContactDialog } from './ContactDialog';
import { ContactRow } from './ContactRow';

interface Props {
  application: Application;
}

export function ContactsPanel({ application }: Props): ReactElement {
  const { contacts = [] } = application;
  const offline = useOffline();
  const [dialogProps, setDialogProps] = useState<{ contactId?: string }>();
  const isAtLimit = contacts.length === APPLICATION_LIMITS.contacts;
  return (
    <Panel
      title="Contacts"
      icon="account-multiple-outline"
      action={
        <Button disabled={offline || isAtLimit} onPress={() => setDialogProps({})}>
          Add contact
        </Button>
      }
    >
      {contacts.length === 0 && <Muted>Keep the recruiter or hiring manager to hand.</Muted>}
      {contacts.map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          onEdit={() => setDialogProps({ contactId: contact.id })}
        />
      ))}
      {isAtLimit && (
        <Muted>{`An application holds up to ${APPLICATION_LIMITS.contacts} contacts.`}</Muted>
      )}
      {dialogProps && (
        <ContactDialog
          application={application}
          {...dialogProps}
          onClose={() => setDialogProps(undefined)}
        />
      )}
    </Panel>
  );
}
