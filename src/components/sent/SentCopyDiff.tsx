import type { ReactElement } from 'react';
import { DOCUMENT_NOUNS } from '../../domain/sent/describeCopy';
import { findDifferences } from '../../domain/sent/differences';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { countOf } from '../../utils/text';
import { WordDiff } from '../diff/WordDiff';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';

interface Props {
  snapshot: DocumentSnapshot;
  /** `undefined` if the application no longer has a document of this kind. */
  current: DocumentSnapshot | undefined;
}

export function SentCopyDiff({ snapshot, current }: Props): ReactElement {
  const noun = DOCUMENT_NOUNS[snapshot.kind];
  if (!current) {
    return (
      <Notice title={`This application no longer has a ${noun}`}>
        This copy stays exactly as you exported it.
      </Notice>
    );
  }

  const changedParts = findDifferences(snapshot, current);
  if (changedParts.length === 0) {
    return <Notice tone="success" title={`Today’s ${noun} reads the same as this copy`} />;
  }
  return (
    <>
      <Notice
        tone="info"
        title={`Today’s ${noun} differs in ${countOf(changedParts.length, 'place')}`}
      />
      {changedParts.map(({ key, label, before, after }) => (
        <Panel key={key} title={label}>
          <WordDiff before={before} after={after} beforeLabel="This copy" afterLabel="Today" />
        </Panel>
      ))}
    </>
  );
}
