import type { MouseEvent, ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { moveLine, toggleBullet, type LineCommand } from '@/domain/cv/lineEditing';
import { arrange } from '@/styles/arrange';
import { IconButton } from '../../controls/IconButton';
import { ToolbarButton } from './ToolbarButton';

interface Props {
  disabled: boolean;
  showDone: boolean;
  onCommand: (command: LineCommand) => void;
}

const TOOLS: { label: string; icon: string; command: LineCommand }[] = [
  { label: 'Bullet on or off', icon: 'format-list-bulleted', command: toggleBullet },
  { label: 'Move line up', icon: 'arrow-up', command: (state) => moveLine(state, -1) },
  { label: 'Move line down', icon: 'arrow-down', command: (state) => moveLine(state, 1) },
];

// By default a browser blurs the text field on mousedown.
const KEEP_FOCUS_PROPS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

/** Commands for the line that contains the cursor. */
export function LineTools({ disabled, showDone, onCommand }: Props): ReactElement {
  return (
    <View {...KEEP_FOCUS_PROPS} style={[styles.row, showDone && arrange.fill]}>
      {TOOLS.map(({ label, icon, command }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          disabled={disabled}
          onPress={() => onCommand(command)}
        />
      ))}
      {showDone && (
        <View style={styles.done}>
          <ToolbarButton icon="check" label="Done" onPress={() => Keyboard.dismiss()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  done: { marginLeft: 'auto' },
});
