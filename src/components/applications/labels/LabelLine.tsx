import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTags } from '@/domain/applications/labels';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { joinDetails } from '@/utils/text';
import { Muted } from '../../display/Muted';
import { PriorityFlag } from './PriorityFlag';

interface Props {
  application: Application;
}

/** Renders a card's priority, source and tags on one line, or nothing if it has none. */
export function LabelLine({ application: { priority, source, tags } }: Props): ReactNode {
  const text = joinDetails(source, formatTags(tags));
  if (!priority && !text) return null;
  return (
    <View style={[arrange.row, styles.line]}>
      {priority && <PriorityFlag priority={priority} />}
      <Muted variant="bodySmall" numberOfLines={1} style={arrange.fill}>
        {priority && text ? `· ${text}` : text}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: space.xs, gap: space.xs },
});
