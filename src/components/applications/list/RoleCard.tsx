import { router } from 'expo-router';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { arrange } from '@/styles/arrange';
import { CARD_SHADOW, radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Muted } from '../../display/Muted';
import { Touchable } from '../../controls/Touchable';
import { StatusChip } from '../status/StatusChip';
import { STATUS_STYLES } from '../status/statusStyles';
import { StepLine } from '../steps/StepLine';

interface Props {
  application: Application;
  today: string;
  onMove: (request: MoveRequest) => void;
  /** Stacks the content vertically, for a board column. */
  narrow?: boolean;
  chipRef?: Ref<View>;
}

const FOOTER_HEIGHT = TOUCH_TARGET + space.xs;

export const RoleCard = memo(function RoleCard({
  application,
  today,
  onMove,
  narrow,
  chipRef,
}: Props): ReactElement {
  const palette = usePalette();
  const { id, title, employer, location, status, statusDate } = application;
  const stepLine = <StepLine application={application} today={today} />;
  return (
    <View
      role="group"
      aria-label={`${title} at ${employer}`}
      style={[styles.card, { backgroundColor: palette.elevation.level1 }]}
    >
      <View
        style={[styles.stripe, { backgroundColor: palette.tones[STATUS_STYLES[status].tone].ink }]}
      />
      <Touchable onPress={() => router.navigate(`/applications/${id}`)} style={styles.body}>
        <View style={!narrow && styles.titleRow}>
          <Text
            variant={narrow ? 'titleSmall' : 'titleMedium'}
            numberOfLines={narrow ? 3 : 2}
            style={!narrow && arrange.fill}
          >
            {title}
          </Text>
          {!narrow && <Muted variant="labelSmall">{formatDay(statusDate)}</Muted>}
        </View>
        <Text variant="bodyMedium" numberOfLines={1} style={{ color: palette.secondary }}>
          {employer}
          {!narrow && location && <Muted>{` · ${location}`}</Muted>}
        </Text>
        {narrow && (
          <View style={styles.stackedDetails}>
            <Muted variant="labelSmall">{formatDay(statusDate)}</Muted>
            {stepLine}
          </View>
        )}
      </Touchable>
      <View style={[arrange.row, styles.footer]}>
        <StatusChip ref={chipRef} application={application} onMove={onMove} />
        {!narrow && stepLine}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: CARD_SHADOW, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  body: {
    paddingTop: space.md,
    paddingBottom: FOOTER_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  stackedDetails: { marginTop: space.xs, gap: space.xs },
  // Buttons cannot nest, so the footer is a sibling that overlaps the body's bottom padding.
  footer: {
    marginTop: -FOOTER_HEIGHT,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    pointerEvents: 'box-none',
  },
});
