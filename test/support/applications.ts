import {
  buildNewApplicationChanges,
  type NewApplication,
} from '../../src/domain/applications/newApplication';
import type { Application } from '../../src/types/application.types';

/** Builds the records of a saved "Data Analyst" application at Northwind, overridden by `fields`. */
export function buildApplication(id: string, fields: Partial<NewApplication & Application> = {}) {
  return buildNewApplicationChanges(id, {
    title: 'Data Analyst',
    employer: 'Northwind',
    requirements: [],
    postingText: '',
    status: 'saved',
    statusDate: '2025-01-06',
    ...fields,
  });
}
