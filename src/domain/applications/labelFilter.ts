import { PRIORITIES, type Application } from '../../types/application.types';
import { fold } from '../../utils/text';
import { countSources, countTags, PRIORITY_LABELS, type LabelCount } from './labels';

export const FILTER_FIELDS = ['priority', 'source', 'tag'] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];

export const FILTER_FIELD_LABELS: Record<FilterField, string> = {
  priority: 'Priority',
  source: 'Source',
  tag: 'Tag',
};

/** The label that each field must have. An absent field matches every application. */
export type LabelFilter = Partial<Record<FilterField, string>>;

const LABEL_GETTERS: Record<FilterField, (application: Application) => string[]> = {
  priority: ({ priority }) => (priority ? [PRIORITY_LABELS[priority]] : []),
  source: ({ source }) => (source ? [source] : []),
  tag: ({ tags = [] }) => tags,
};

export function filterByLabels(
  applications: readonly Application[],
  filter: LabelFilter,
): readonly Application[] {
  let matches = applications;
  for (const field of FILTER_FIELDS) {
    const expectedKey = fold(filter[field] ?? '');
    if (!expectedKey) continue;
    matches = matches.filter((application) =>
      LABEL_GETTERS[field](application).some((label) => fold(label) === expectedKey),
    );
  }
  return matches;
}

/** Returns the labels in use for each field. */
export function getFilterOptions(
  applications: readonly Application[],
): Record<FilterField, LabelCount[]> {
  const priorityCounts = PRIORITIES.map((priority) => ({
    label: PRIORITY_LABELS[priority],
    count: applications.filter((application) => application.priority === priority).length,
  }));
  return {
    priority: priorityCounts.filter(({ count }) => count > 0),
    source: countSources(applications),
    tag: countTags(applications),
  };
}
