import type { ReactElement } from 'react';
import type { ProfilePreview } from '../../../domain/importing/career/preview/careerPreview';
import { Muted } from '../../layout/Muted';
import { Panel } from '../../layout/Panel';
import { TickRow } from '../TickRow';

interface Props {
  profile: ProfilePreview;
  onSelect: (selected: boolean) => void;
  onEdit: () => void;
  disabled: boolean;
}

export function ProfilePanel({ profile, onSelect, onEdit, disabled }: Props): ReactElement {
  const { name, headline, email, phone, location, links, summary } = profile.fields;
  const contactDetails = [email, phone, location, ...links].filter(Boolean).join(' · ');
  return (
    <Panel title="Profile" icon="account-outline">
      {profile.base && (
        <Muted>This fills the gaps in your profile. What you have written stays.</Muted>
      )}
      <TickRow
        title={name || 'No name'}
        detail={[headline, contactDetails, summary].filter(Boolean).join('\n')}
        needs={profile.validationMessage}
        ticked={profile.selected}
        onTick={onSelect}
        onEdit={onEdit}
        disabled={disabled}
      />
    </Panel>
  );
}
