import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { formatPay, getOpenOffers } from '@/domain/applications/offers';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useApplications } from '@/hooks/applications/useApplication';
import { useOffline } from '@/hooks/useOffline';
import type { Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { TextLines } from '../detail/TextLines';
import { openOffers } from '../list/trackerRoutes';
import { OfferDecisionButtons } from './OfferDecisionButtons';
import { OfferDialog } from './OfferDialog';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

/** The reply date is not shown here, because it is one of the next steps. */
export function OfferPanel({ application, onMove }: Props): ReactElement {
  const { offer } = application;
  const offline = useOffline();
  const offerCount = getOpenOffers(useApplications().value ?? []).length;
  const [isDialogOpen, setDialogOpen] = useState(false);
  const isOpen = application.status === 'offer';
  const pay = formatPay(offer);
  const editProps = { disabled: offline, onPress: () => setDialogOpen(true) };

  return (
    <Panel
      title="The offer"
      icon="trophy-outline"
      action={offer && <Button {...editProps}>Edit offer</Button>}
    >
      {pay ? (
        <Text variant="headlineSmall" selectable>
          {pay}
        </Text>
      ) : (
        <Muted>Keep its pay, terms and reply date to hand.</Muted>
      )}
      {offer?.terms && <TextLines text={offer.terms} />}
      {!offer && (
        <Button mode={isOpen ? 'contained' : 'outlined'} {...editProps}>
          Add offer details
        </Button>
      )}
      {isOpen && offer && (
        <OfferDecisionButtons application={application} acceptMode="contained" onMove={onMove} />
      )}
      {isOpen && offerCount > 1 && (
        <Button onPress={openOffers}>{`Compare ${offerCount} offers`}</Button>
      )}
      {isDialogOpen && (
        <OfferDialog application={application} onClose={() => setDialogOpen(false)} />
      )}
    </Panel>
  );
}
