import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { BatchSaver } from '../../hooks/useBatchSave';
import { arrange } from '../../styles/arrange';
import { countOf } from '../../utils/text';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { CatchUpNotice } from './CatchUpNotice';

interface Props {
  saver: Omit<BatchSaver, 'save'>;
  /** How many are ticked, and what one is called. */
  count: number;
  noun: string;
  /** Replaces the button's text, where the import does more than add. */
  label?: string;
  onSave: () => void;
  onStartAgain: () => void;
  disabled?: boolean;
}

/** The footer of an import's preview. */
export function SaveBar({
  saver,
  count,
  noun,
  label = `Import ${countOf(count, noun)}`,
  onSave,
  onStartAgain,
  disabled,
}: Props): ReactElement {
  const saving = saver.progress !== undefined;
  return (
    <>
      {saver.problem !== undefined && (
        <Notice tone={saving ? 'warning' : 'error'} announce>
          {saver.problem}
        </Notice>
      )}
      <CatchUpNotice isCatchingUp={saver.isCatchingUp && !saving} />
      {saving && (
        <View style={styles.track}>
          <ProgressBar progress={saver.progress} aria-label="Import progress" />
        </View>
      )}
      <View style={arrange.actions}>
        <Button compact onPress={onStartAgain} disabled={saving}>
          Start again
        </Button>
        <Button
          mode="contained"
          onPress={onSave}
          loading={saving}
          disabled={saver.blocked || count === 0 || disabled}
        >
          {saving ? 'Importing…' : label}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden' },
});
