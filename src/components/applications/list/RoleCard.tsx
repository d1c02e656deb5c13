import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '@/styles/arrange';
import { CARD_SHADOW, radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { formatDay } from '@/utils/days';
import { Muted } from '../../display/Muted';
import { Touchable } from '../../controls/Touchable';
import { WaitingSuggestionsTag } from '../../tailoring/WaitingSuggestionsTag';
import { SelectionMark } from '../bulk/SelectionMark';
import { LabelLine } from '../labels/LabelLine';
import { StatusChip } from '../status/StatusChip';
import { STATUS_STYLES } from '../status/statusStyles';
import { StepLine } from '../steps/StepLine';
import type { ItemProps } from './itemProps';
import { openApplication } from './trackerRoutes';

interface Props extends ItemProps {
  /** Stacks the content vertically, for a board column. */
  narrow?: boolean;
}

const FOOTER_HEIGHT = TOUCH_TARGET + space.xs;

export const RoleCard = memo(function RoleCard({
  application,
  clock,
  isSelected,
  onSelect,
  onMove,
  narrow,
  chipRef,
}: Props): ReactElement {
  const palette = usePalette();
  const { id, title, employer, location, status, statusDate } = application;
  const stepLine = <StepLine application={application} clock={clock} />;
  const isSelecting = isSelected !== undefined;
  const toggleSelected = (): void => onSelect([id], !isSelected);
  return (
    <View
      role="group"
      aria-label={`${title} at ${employer}`}
      style={[
        styles.card,
        { backgroundColor: palette.elevation.level1 },
        isSelected && { boxShadow: `0 0 0 2px ${palette.primary}` },
      ]}
    >
      <View
        style={[
          styles.stripe,
          { backgroundColor: palette.tones[STATUS_STYLES[status].tone].foreground },
        ]}
      />
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={isSelecting ? toggleSelected : () => openApplication(id)}
        // On the board, holding a card starts a drag.
        onLongPress={narrow ? undefined : toggleSelected}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          {isSelecting && (
            <View style={styles.selectionMark}>
              <SelectionMark isSelected={isSelected} />
            </View>
          )}
          <Text
            variant={narrow ? 'titleSmall' : 'titleMedium'}
            numberOfLines={narrow ? 3 : 2}
            style={arrange.fill}
          >
            {title}
          </Text>
          {!narrow && <Muted variant="labelSmall">{formatDay(statusDate)}</Muted>}
        </View>
        <Text variant="bodyMedium" numberOfLines={1} style={{ color: palette.secondary }}>
          {employer}
          {!narrow && location && <Muted>{` · ${location}`}</Muted>}
        </Text>
        <LabelLine application={application} />
        <WaitingSuggestionsTag
          cvId={application.cvId}
          applicationId={application.id}
          style={styles.stackedDetails}
        />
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
  selectionMark: { alignSelf: 'flex-start' },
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
