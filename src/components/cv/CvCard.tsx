import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatRole } from '../../domain/applications/formatRole';
import { hasWaitingUpdates } from '../../domain/corrections/usageIndex';
import { describeLastExport } from '../../domain/cv/listing';
import { DESIGN_TABLE, PAPER_SIZES } from '../../domain/documents/designs';
import { prefetchCv, useHasUnsavedCvEdits } from '../../hooks/cv/useCv';
import type { Career } from '../../hooks/cv/useCareer';
import type { CvActions } from '../../hooks/cv/useCvActions';
import { arrange } from '../../styles/arrange';
import { CARD_SHADOW, radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import { Touchable } from '../controls/Touchable';
import { Muted } from '../display/Muted';
import { Tag } from '../display/Tag';
import { DesignThumbnail } from '../documents/DesignThumbnail';
import { Menu } from '../overlays/Menu';
import type { MenuItem } from '../overlays/MenuPopup';
import { WaitingSuggestionsTag } from '../tailoring/WaitingSuggestionsTag';

interface Props {
  cv: CvSummary;
  application: Application | undefined;
  /** Absent until the server has confirmed the evidence. */
  career: Career | undefined;
  actions: CvActions;
}

function openCv(id: string): void {
  prefetchCv(id);
  router.push(`/cvs/${id}`);
}

function createMenuItems({
  cv,
  application,
  actions: { duplicateCv, deleteCv, blocked },
}: Props): MenuItem[] {
  const openApplicationItem = {
    label: 'Open application',
    icon: 'briefcase-outline',
    onPress: () => router.push(`/applications/${application?.id}`),
  };
  return [
    ...(application ? [openApplicationItem] : []),
    { label: 'Duplicate', icon: 'content-copy', disabled: blocked, onPress: () => duplicateCv(cv) },
    {
      label: 'Delete',
      icon: 'delete-outline',
      destructive: true,
      disabled: blocked,
      onPress: () => void deleteCv(cv),
    },
  ];
}

export function CvCard(props: Props): ReactElement {
  const { cv, application, career } = props;
  const palette = usePalette();
  const hasUpdates = useMemo(
    () => career && hasWaitingUpdates(cv.usageIndex, career.wordings, career.unreadableIds),
    [cv.usageIndex, career],
  );
  const hasUnsavedEdits = useHasUnsavedCvEdits(cv.id);
  const role = application && formatRole(application);
  const exportLabel = describeLastExport(cv);

  return (
    <View
      role="group"
      aria-label={cv.name}
      style={[styles.card, { backgroundColor: palette.elevation.level1 }]}
    >
      <Touchable onPress={() => openCv(cv.id)} style={styles.body}>
        <DesignThumbnail design={cv.design} />
        <View style={[arrange.fill, arrange.tight]}>
          <Text variant="titleMedium" numberOfLines={3} style={styles.name}>
            {cv.name}
          </Text>
          {role !== undefined && !cv.name.includes(role) && (
            <Text variant="bodyMedium" numberOfLines={2} style={{ color: palette.secondary }}>
              For {role}
            </Text>
          )}
          {!cv.applicationId && cv.kind === 'tailored' && <Muted>No linked application</Muted>}
          <Muted variant="bodySmall">
            {DESIGN_TABLE[cv.design].label} · {PAPER_SIZES[cv.paper].label} · {exportLabel}
          </Muted>
          {hasUnsavedEdits && (
            <View style={arrange.wrap}>
              <Tag tone="warning" icon="cloud-alert-outline" label="Unsaved changes" />
            </View>
          )}
          <WaitingSuggestionsTag cvId={cv.id} />
          {hasUpdates && (
            <View style={arrange.wrap}>
              <Tag tone="warning" icon="sync-alert" label="Updates from evidence" />
            </View>
          )}
        </View>
      </Touchable>
      <Menu label={`Options for ${cv.name}`} items={createMenuItems(props)} style={styles.menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
  },
  name: { marginRight: TOUCH_TARGET - space.lg },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
});
