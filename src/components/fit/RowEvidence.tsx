import type { ReactElement } from 'react';
import type { FitRow } from '../../domain/fit/assessFit';
import { arrange } from '../../styles/arrange';
import { FirstFew } from '../evidence/FirstFew';
import { MatchedItem } from './MatchedItem';
import { Remark } from './Remark';

interface Props {
  row: FitRow;
}

/** The items that match a requirement, and what matching words cannot show. */
export function RowEvidence({ row: { hits, checks } }: Props): ReactElement {
  return (
    <>
      {hits.length > 0 && (
        <FirstFew items={hits} count={2} style={arrange.tight}>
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
