import type { ReactElement } from 'react';
import {
  evidenceSubtitle,
  evidenceTitle,
  getEvidenceDetails,
  KIND_LABELS,
} from '../../domain/evidence/describe';
import { isNamedKind } from '../../domain/evidence/evidenceForm';
import type { HubSection } from '../../domain/evidence/hubSections';
import { useOffline } from '../../hooks/useOffline';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';
import { CHIP_LIST_STYLE, EvidenceChip } from './EvidenceChip';
import { addEvidence, openEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';
import { KIND_LOOKS } from './kindLooks';

interface Props {
  section: HubSection;
  /** Maps an item id to an achievement's employer, or to a job's achievement count. */
  captions: ReadonlyMap<string, string>;
}

/** Puts the first detail, such as the employer, on its own line above the dates and `caption`. */
function formatSubtitle(item: Evidence, caption: string | undefined): string {
  const [firstDetail, ...otherDetails] = [...getEvidenceDetails(item), caption].filter(Boolean);
  return [firstDetail, otherDetails.join(' · ')].filter(Boolean).join('\n');
}

export function EvidenceSection({ section: { kind, items }, captions }: Props): ReactElement {
  const isOffline = useOffline();
  const { section: title } = KIND_LABELS[kind];
  const { icon, also: description } = KIND_LOOKS[kind];
  const isChipList = isNamedKind(kind);

  const renderItem = (item: Evidence): ReactElement =>
    isChipList ? (
      <EvidenceChip
        key={item.id}
        label={evidenceTitle(item)}
        detail={evidenceSubtitle(item)}
        onPress={() => openEvidence(item)}
      />
    ) : (
      <Row
        key={item.id}
        title={evidenceTitle(item)}
        subtitle={formatSubtitle(item, captions.get(item.id))}
        onPress={() => openEvidence(item)}
      />
    );

  return (
    <Panel
      title={`${title} (${items.length})`}
      icon={icon}
      action={
        <Button
          icon="plus"
          accessibilityLabel={`Add ${kind}`}
          disabled={isOffline}
          onPress={() => addEvidence({ kind })}
        >
          Add
        </Button>
      }
    >
      {items.length === 0 ? (
        <Muted>{`No ${title.toLowerCase()} yet. ${description}`}</Muted>
      ) : (
        <FirstFew items={items} count={isChipList ? 20 : 4} style={isChipList && CHIP_LIST_STYLE}>
          {renderItem}
        </FirstFew>
      )}
    </Panel>
  );
}
