import { router } from 'expo-router';
import { useEffect } from 'react';
import { getShareRoute } from '../../domain/sharing/incomingShare';
import { useShareStore } from '../../store/shareStore';

/** Opens the screen that takes a waiting share. */
export function useShareRoute(): void {
  const share = useShareStore((state) => state.share);
  useEffect(() => {
    if (share) router.navigate(getShareRoute(share));
  }, [share]);
}
