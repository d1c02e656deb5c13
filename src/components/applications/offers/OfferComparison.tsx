import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatPay } from '@/domain/applications/offers';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Button } from '../../controls/Button';
import { Touchable } from '../../controls/Touchable';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { TextLines } from '../detail/TextLines';
import { openApplication } from '../list/trackerRoutes';
import { OfferDecisionButtons } from './OfferDecisionButtons';

interface Props {
  applications: readonly Application[];
  onEdit: (applicationId: string) => void;
  onMove: (request: MoveRequest) => void;
}

/** Two columns fit a phone, and a third shows its edge as a cue to scroll. */
const MIN_COLUMN_WIDTH = 160;

function Attribute({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={arrange.tight}>
      <Muted variant="labelMedium">{label}</Muted>
      {children ?? <Muted>Not entered</Muted>}
    </View>
  );
}

function renderText(
  text: string | undefined,
  variant: 'titleMedium' | 'bodyMedium' = 'bodyMedium',
): ReactNode {
  return (
    text && (
      <Text variant={variant} selectable>
        {text}
      </Text>
    )
  );
}

/** One column for each offer, with the same attribute on each row. */
export function OfferComparison({ applications, onEdit, onMove }: Props): ReactElement {
  const { outlineVariant: borderColor, secondary } = usePalette();
  const offline = useOffline();

  const renderRow = (
    renderCell: (application: Application) => ReactNode,
    role: 'cell' | 'columnheader' = 'cell',
  ): ReactElement => (
    <View role="row" style={[styles.row, role === 'cell' && styles.topBorder, { borderColor }]}>
      {applications.map((application, index) => (
        <View
          key={application.id}
          role={role}
          style={[styles.cell, index > 0 && styles.leftBorder, { borderColor }]}
        >
          {renderCell(application)}
        </View>
      ))}
    </View>
  );

  const renderHeader = ({ id, employer, title }: Application): ReactElement => (
    <Touchable role="link" onPress={() => openApplication(id)} style={styles.link}>
      <Text variant="titleMedium" style={{ color: secondary }}>
        {employer}
      </Text>
      <Text variant="bodyMedium">{title}</Text>
    </Touchable>
  );

  const renderActions = (application: Application): ReactElement => (
    <View style={arrange.tight}>
      <OfferDecisionButtons
        application={application}
        acceptMode="contained-tonal"
        onMove={onMove}
      />
      <Button
        accessibilityLabel={`Edit the offer from ${application.employer}`}
        disabled={offline}
        onPress={() => onEdit(application.id)}
      >
        Edit
      </Button>
    </View>
  );

  return (
    <Panel style={styles.panel}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <View role="table" aria-label="Offers" style={styles.content}>
          {renderRow(renderHeader, 'columnheader')}
          {renderRow(({ offer }) => (
            <Attribute label="Pay">{renderText(formatPay(offer), 'titleMedium')}</Attribute>
          ))}
          {renderRow(({ offer }) => (
            <Attribute label="Reply by">
              {renderText(offer?.replyByDate && formatDay(offer.replyByDate))}
            </Attribute>
          ))}
          {renderRow(({ location }) => (
            <Attribute label="Location">{renderText(location)}</Attribute>
          ))}
          {renderRow(({ offer }) => (
            <Attribute label="Other terms">
              {offer?.terms && <TextLines text={offer.terms} />}
            </Attribute>
          ))}
          {renderRow(renderActions)}
        </View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    width: MIN_COLUMN_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  topBorder: { borderTopWidth: StyleSheet.hairlineWidth },
  leftBorder: { borderLeftWidth: StyleSheet.hairlineWidth },
  link: {
    minHeight: TOUCH_TARGET,
    margin: -space.xs,
    padding: space.xs,
    borderRadius: radius.panel,
  },
});
