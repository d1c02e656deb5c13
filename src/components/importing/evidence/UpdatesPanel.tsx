import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { Update } from '@/domain/importing/career/preview/updates';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Muted } from '../../display/Muted';
import { FirstFew } from '../../evidence/FirstFew';
import { TickBox } from '../../forms/TickBox';
import { Panel } from '../../layout/Panel';

interface Props {
  updates: readonly Update[];
  onSelect: (key: string, selected: boolean) => void;
  disabled: boolean;
}

const INITIAL_ROW_COUNT = 8;

export function UpdatesPanel({ updates, onSelect, disabled }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Panel title={`Updates (${updates.length})`} icon="update">
      <Muted>The file differs from what you have. Tick what should change.</Muted>
      <FirstFew items={updates} count={INITIAL_ROW_COUNT} style={styles.list}>
        {({ key, title, label, storedText, newText, selected }) => (
          <TickBox
            key={key}
            label={title}
            detail={storedText === title ? undefined : `${label} now: ${storedText || 'none'}`}
            checked={selected}
            onChange={(checked) => onSelect(key, checked)}
            disabled={disabled}
          >
            <Text variant="labelLarge" style={{ color: palette.primary }}>
              In the file: {newText}
            </Text>
          </TickBox>
        )}
      </FirstFew>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginLeft: -space.xs },
});
