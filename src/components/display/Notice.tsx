import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';

interface Props {
  tone?: Tone;
  icon?: string;
  title?: string;
  children?: ReactNode;
  /** Buttons at the end. They wrap under the text where it is narrow. */
  action?: ReactNode;
  /** Read out when it appears. Errors always are. */
  announce?: boolean;
}

const ICONS: Partial<Record<Tone, string>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message within a screen. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  children,
  action,
  announce = tone === 'error',
}: Props): ReactElement {
  const { foreground, tint } = usePalette().tones[tone];
  const announcement = [title, children].filter((part) => typeof part === 'string').join(' ');
  useAnnouncement(announce ? announcement : undefined);
  return (
    <View
      role={announce ? 'alert' : undefined}
      style={[arrange.actions, styles.notice, { backgroundColor: tint }]}
    >
      <View style={[arrange.fillOrWrap, styles.message]}>
        <Icon source={icon ?? ICONS[tone] ?? 'information-outline'} size={20} color={foreground} />
        <View style={arrange.fill}>
          {title !== undefined && <Text variant="titleSmall">{title}</Text>}
          {children !== undefined && <Text variant="bodyMedium">{children}</Text>}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.panel },
  message: { flexDirection: 'row', gap: space.md },
});
