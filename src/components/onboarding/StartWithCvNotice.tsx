import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';

interface Props {
  /** Whether importing is the screen's main action. */
  isMainAction?: boolean;
  /** The application whose tailoring continues after the import. */
  applicationId?: string;
  children: string;
}

/** The two ways to start, for an account without evidence. */
export function StartWithCvNotice({ isMainAction, applicationId, children }: Props): ReactElement {
  const offline = useOffline();
  const query = applicationId ? `?applicationId=${applicationId}` : '';
  return (
    <Notice
      tone="primary"
      icon="file-import-outline"
      title="Start with your CV"
      action={
        <>
          <Button disabled={offline} onPress={() => router.navigate('/cvs/first')}>
            I have no CV yet
          </Button>
          <Button
            mode={isMainAction ? 'contained' : 'outlined'}
            disabled={offline}
            onPress={() => router.navigate(`/import/evidence${query}`)}
          >
            Import a CV
          </Button>
        </>
      }
    >
      {children}
    </Notice>
  );
}
