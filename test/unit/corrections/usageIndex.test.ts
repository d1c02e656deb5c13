import { describe, expect, it } from 'vitest';
import { declineCorrections } from '@/domain/corrections/resolveCorrections';
import {
  buildUsageIndex,
  getUsageStatus,
  hasWaitingUpdates,
} from '@/domain/corrections/usageIndex';
import { acceptAll, createContext, listCorrections, retypeLine } from '../../fixtures/corrections';
import { updateEvidence, omitEvidence, sections } from '../../fixtures/smallCareer';

const CLOSE = 'Cut the month-end close by 30% with SQL';
const CORRECTED_CLOSE = 'Cut the month-end close by 25% with SQL';
const corrected = updateEvidence('close', { text: CORRECTED_CLOSE });

describe('the usage index', () => {
  const { wordings } = createContext(corrected);
  const kept = declineCorrections(sections, listCorrections(sections, corrected));

  it.each([
    ['waiting', retypeLine(sections, CLOSE, 'Faster closes')],
    ['kept', kept],
    ['current', acceptAll(sections, corrected)],
    [undefined, retypeLine(sections, CLOSE, '')],
  ])('gives the status %s', (expected, cvSections) => {
    expect(getUsageStatus(buildUsageIndex(cvSections), wordings.get('close'))).toBe(expected);
  });

  it('shows that an item was deleted', () => {
    expect(
      hasWaitingUpdates(buildUsageIndex(sections), createContext(omitEvidence('sql')).wordings),
    ).toBe(true);
  });

  it('does not take an unreadable item for a deleted one', () => {
    const { wordings } = createContext(omitEvidence('sql'));
    expect(hasWaitingUpdates(buildUsageIndex(sections), wordings, ['sql'])).toBe(false);
  });

  it('holds none of the CV’s text', () => {
    expect(buildUsageIndex(sections)).toMatch(/^(?:[a-z\d]{11} ?){14}$/);
  });
});
