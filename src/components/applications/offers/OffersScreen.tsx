import { useState, type ReactElement } from 'react';
import { getOpenOffers } from '@/domain/applications/offers';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useApplications } from '@/hooks/applications/useApplication';
import { goBack } from '@/hooks/navigation';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Loaded } from '../../display/Loaded';
import { Screen } from '../../layout/Screen';
import { MoveDialog } from '../status/MoveDialog';
import { OfferComparison } from './OfferComparison';
import { OfferDialog } from './OfferDialog';

export function OffersScreen(): ReactElement {
  const applications = useApplications();
  const offers = getOpenOffers(applications.value ?? []);
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const [editedId, setEditedId] = useState<string>();
  const editedApplication = offers.find(({ id }) => id === editedId);

  return (
    <Screen
      title="Offers"
      subtitle={offers.length > 1 ? `${offers.length} open, by employer from A to Z` : undefined}
      back="/applications"
      width={offers.length > 2 ? 'wide' : 'readable'}
    >
      <Loaded from={applications}>
        {() =>
          offers.length > 0 ? (
            <OfferComparison applications={offers} onEdit={setEditedId} onMove={setMoveRequest} />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title="No open offers"
              message="Applications that you move to Offer stand side by side here."
            >
              <Button mode="contained" onPress={() => goBack('/applications')}>
                Go back
              </Button>
            </EmptyState>
          )
        }
      </Loaded>
      {moveRequest && (
        <MoveDialog request={moveRequest} onClose={() => setMoveRequest(undefined)} />
      )}
      {editedApplication && (
        <OfferDialog application={editedApplication} onClose={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
