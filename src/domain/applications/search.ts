import type { Application, Contact } from '../../types/application.types';
import { createSearch } from '../../utils/search';
import { PRIORITY_LABELS } from './labels';
import { OUTCOME_LABELS } from './statuses';

/** Includes the phone number's bare digits, as a caller display shows them. */
function getContactTexts({ name, role, email, phone }: Contact): (string | undefined)[] {
  return [name, role, email, phone, phone?.replace(/[^\d+]/g, '')];
}

export const searchApplications = createSearch<Application>((application) => {
  const { outcome, priority, tags = [], contacts = [], interviews = [] } = application;
  return [
    application.title,
    application.employer,
    application.location,
    application.source,
    outcome && OUTCOME_LABELS[outcome],
    priority && `${PRIORITY_LABELS[priority]} priority`,
    ...tags,
    ...contacts.flatMap(getContactTexts),
    ...interviews.map(({ people }) => people),
  ];
});
