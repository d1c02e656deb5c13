import type { ReactElement } from 'react';
import type { FitRow } from '../../domain/fit/assessFit';
import { sortHitsForDisplay } from '../../domain/fit/excerpts';
import { arrange } from '../../styles/arrange';
import { FirstFew } from '../evidence/FirstFew';
import { MatchedItem } from './MatchedItem';
import { Remark } from './Remark';

type Props = Pick<FitRow, 'hits' | 'checks'>;

/** Renders the evidence items that match a requirement, followed by the row's warnings. */
export function RowEvidence({ hits, checks }: Props): ReactElement {
  return (
    <>
      {hits.length > 0 && (
        <FirstFew items={sortHitsForDisplay(hits)} count={2} style={arrange.tight}>
          {(hit) => <MatchedItem key={hit.passage.item.id} hit={hit} />}
        </FirstFew>
      )}
      {checks.map((check) => (
        <Remark key={check} icon="alert-outline" tone="warning">
          {check}
        </Remark>
      ))}
    </>
  );
}
