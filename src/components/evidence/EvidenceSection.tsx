import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { evidenceSubtitle, evidenceTitle, KIND_LABELS } from '../../domain/evidence/describe';
import { isNamedKind } from '../../domain/evidence/evidenceForm';
import type { HubSection } from '../../domain/evidence/hubSections';
import { useOffline } from '../../hooks/useOffline';
import { space } from '../../styles/metrics';
import { Button } from '../layout/Button';
import { Muted } from '../layout/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Row';
import { addEvidence, openEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';
import { KIND_LOOKS } from './kindLooks';
import { NameChip } from './NameChip';

interface Props {
  section: HubSection;
  /** By an item's id: the job that it belongs to, or how many achievements it has. */
  links: ReadonlyMap<string, string>;
}

export function EvidenceSection({ section: { kind, items }, links }: Props): ReactElement {
  const offline = useOffline();
  const { section } = KIND_LABELS[kind];
  const { icon, also } = KIND_LOOKS[kind];
  const asChips = isNamedKind(kind);
  return (
    <Panel
      title={`${section} (${items.length})`}
      icon={icon}
      action={
        <Button
          icon="plus"
          accessibilityLabel={`Add ${kind}`}
          disabled={offline}
          onPress={() => addEvidence({ kind })}
        >
          Add
        </Button>
      }
    >
      {items.length === 0 ? (
        <Muted>{`No ${section.toLowerCase()} yet. ${also}`}</Muted>
      ) : (
        <FirstFew items={items} count={asChips ? 20 : 4} style={asChips && styles.chips}>
          {(item) =>
            asChips ? (
              <NameChip key={item.id} item={item} />
            ) : (
              <Row
                key={item.id}
                title={evidenceTitle(item)}
                subtitle={[evidenceSubtitle(item), links.get(item.id)].filter(Boolean).join(' · ')}
                onPress={() => openEvidence(item)}
              />
            )
          }
        </FirstFew>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
