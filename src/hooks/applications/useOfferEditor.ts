import { buildFieldChanges } from '../../domain/applications/edits';
import {
  getOfferValues,
  offerFormSchema,
  type OfferValues,
} from '../../domain/applications/offerForm';
import type { Application, Offer } from '../../types/application.types';
import { useEditor, type Editor } from '../useEditor';
import { useApplications } from './useApplication';

export function useOfferEditor(
  application: Application,
  onSaved: () => void,
): Editor<OfferValues, Offer> {
  const otherOffer = useApplications().value?.find(({ offer }) => offer?.currency)?.offer;
  return useEditor<OfferValues, Offer>({
    draftKey: `offer:${application.id}`,
    schema: offerFormSchema,
    stored: getOfferValues(application.offer, otherOffer?.currency),
    toChanges: (offer) => buildFieldChanges(application, { offer }),
    onSaved,
  });
}
