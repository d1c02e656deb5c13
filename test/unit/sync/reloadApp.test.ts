import { reloadApp } from '@/hooks/reloadApp';
import { useFeedbackStore } from '@/store/feedbackStore';
import { useUnsavedStore } from '@/store/unsavedStore';
import { reloadAppAsync } from 'expo';
import { beforeEach, describe, expect, test, vi } from 'vitest';

vi.mock('expo', () => ({ reloadAppAsync: vi.fn() }));

const STORED_WRITE = {
  id: 'write',
  sequence: 1,
  changes: [],
  isOverdue: false,
  isMemoryOnly: false,
};

beforeEach(() => {
  vi.clearAllMocks();
  useUnsavedStore.setState(useUnsavedStore.getInitialState());
});

test('reloads without asking when the device holds every waiting write', async () => {
  useUnsavedStore.setState({ writes: [STORED_WRITE] });
  await reloadApp();
  expect(reloadAppAsync).toHaveBeenCalledOnce();
});

describe.each([
  ['a draft that did not fit', { isStorageFull: true }],
  ['a write that did not fit', { writes: [{ ...STORED_WRITE, isMemoryOnly: true }] }],
  ['an import under way', { isSavingBatches: true }],
])('with %s', (_, unsavedState) => {
  beforeEach(() => useUnsavedStore.setState(unsavedState));

  test('does not reload if the user cancels', async () => {
    const reloading = reloadApp();
    useFeedbackStore.getState().question.submitAnswer();
    await reloading;
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('reloads if the user confirms', async () => {
    const reloading = reloadApp();
    useFeedbackStore.getState().question.submitAnswer('yes');
    await reloading;
    expect(reloadAppAsync).toHaveBeenCalledOnce();
  });
});
