import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import {
  getShareRoute,
  type IncomingShare,
  type ShareRoute,
} from '../../domain/sharing/incomingShare';
import { useShareStore } from '../../store/shareStore';
import { confirm } from '../feedback';

interface Options {
  hasUnsavedWork: () => boolean;
  onShare: (share: IncomingShare) => void;
}

const REPLACE_QUESTION = {
  title: 'Replace your unsaved work?',
  message: 'What you shared will take the place of what you had started here.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep my work',
  destructive: true,
};

/** Hands a share for `route` to the focused screen, once. */
export function useIncomingShare(route: ShareRoute, { hasUnsavedWork, onShare }: Options): void {
  const share = useShareStore((state) => state.share);
  const isFocused = useIsFocused();
  const takeShare = useEffectEvent(async (taken: IncomingShare) => {
    useShareStore.setState({ share: undefined });
    if (!hasUnsavedWork() || (await confirm(REPLACE_QUESTION))) onShare(taken);
  });
  useEffect(() => {
    if (isFocused && share && getShareRoute(share) === route) void takeShare(share);
  }, [isFocused, share, route]);
}
