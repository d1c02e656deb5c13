import type { ReactNode } from 'react';
import { arrange } from '../../styles/arrange';
import type { Evidence } from '../../types/evidence.types';
import { FirstFew } from '../evidence/FirstFew';
import { KIND_LOOKS } from '../evidence/kindLooks';
import { Panel } from '../layout/Panel';
import { InsertableEvidence, type InsertTarget } from './InsertableEvidence';

interface Props extends InsertTarget {
  title?: string;
  items: readonly Evidence[];
}

export function OtherAchievements({
  title = 'Your other achievements',
  items,
  ...insertProps
}: Props): ReactNode {
  if (items.length === 0) return null;
  return (
    <Panel title={title} icon={KIND_LOOKS.achievement.icon}>
      <FirstFew items={items} count={5} style={arrange.tight}>
        {(item) => <InsertableEvidence key={item.id} item={item} {...insertProps} />}
      </FirstFew>
    </Panel>
  );
}
