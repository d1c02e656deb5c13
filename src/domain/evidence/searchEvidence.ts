import type { Evidence } from '../../types/evidence.types';
import { createSearch } from '../../utils/search';
import { evidenceSubtitle, evidenceTitle } from './describe';

export const searchEvidence = createSearch<Evidence>((item) => [
  evidenceTitle(item),
  evidenceSubtitle(item),
  ...(item.kind === 'experience' ? [item.location, item.summary] : []),
]);
