import type { Application } from '../../types/application.types';
import { createSearch } from '../../utils/search';
import { OUTCOME_LABELS } from './statuses';

export const searchApplications = createSearch<Application>(
  ({ title, employer, location, outcome, contacts = [] }) => [
    title,
    employer,
    location,
    outcome && OUTCOME_LABELS[outcome],
    ...contacts.map(({ name }) => name),
  ],
);
