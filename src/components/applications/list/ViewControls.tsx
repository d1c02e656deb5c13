import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { Preferences } from '@/types/preferences.types';
import { Button } from '../../controls/Button';
import { ChoiceChips } from '../../forms/ChoiceChips';

type TrackerView = Preferences['applicationsView'];

interface Props {
  view: TrackerView;
  onViewChange: (view: TrackerView) => void;
  /** Undefined where Up next cannot be toggled. */
  isUpNextShown: boolean | undefined;
  onUpNextToggle: (isShown: boolean) => void;
}

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'board', label: 'Board' },
  { value: 'table', label: 'Table' },
] as const;

export function ViewControls({
  view,
  onViewChange,
  isUpNextShown,
  onUpNextToggle,
}: Props): ReactElement {
  return (
    <View style={[arrange.row, styles.controls]}>
      {isUpNextShown !== undefined && (
        <Button onPress={() => onUpNextToggle(!isUpNextShown)}>
          {isUpNextShown ? 'Hide Up next' : 'Show Up next'}
        </Button>
      )}
      <ChoiceChips label="View" options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: 'auto', paddingRight: space.sm },
});
