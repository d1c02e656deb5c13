import type { ReactElement } from 'react';
import { getEvidenceTitle, getEvidenceDetails, KIND_LABELS } from '../../domain/evidence/describe';
import { isNamedKind } from '../../domain/evidence/evidenceForm';
import type { HubSection } from '../../domain/evidence/hubSections';
import { useOffline } from '../../hooks/useOffline';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';
import { addEvidence, openEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';
import { KIND_LOOKS } from './kindLooks';
import { NameGroups } from './NameGroups';

interface Props {
  section: HubSection;
  /** Maps an item id to an achievement's employer, or to a job's achievement count. */
  captions: ReadonlyMap<string, string>;
  isSearchResult: boolean;
}

/** Puts the first detail, such as the employer, on its own line above the dates and `caption`. */
function formatSubtitle(item: Evidence, caption: string | undefined): string {
  const [firstDetail, ...otherDetails] = [...getEvidenceDetails(item), caption].filter(Boolean);
  return [firstDetail, otherDetails.join(' · ')].filter(Boolean).join('\n');
}

export function EvidenceSection({ section, captions, isSearchResult }: Props): ReactElement {
  const { kind, items } = section;
  const isOffline = useOffline();
  const { section: title } = KIND_LABELS[kind];
  const { icon, also: description } = KIND_LOOKS[kind];

  const renderItem = (item: Evidence): ReactElement => (
    <Row
      key={item.id}
      title={getEvidenceTitle(item)}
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
      {items.length === 0 && <Muted>{`No ${title.toLowerCase()} yet. ${description}`}</Muted>}
      {items.length > 0 &&
        (isNamedKind(kind) ? (
          <NameGroups section={section} isSearchResult={isSearchResult} />
        ) : (
          <FirstFew items={items} count={4}>
            {renderItem}
          </FirstFew>
        ))}
    </Panel>
  );
}
