import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { updateSettings } from '../../domain/documents/settings';
import type { ExportCheck } from '../../hooks/lines/exportCheck';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { space } from '../../styles/metrics';
import { DESIGNS, type DocumentSettings } from '../../types/documentSettings.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { sameJson } from '../../utils/sameJson';
import { ChoiceChips } from '../forms/ChoiceChips';
import { CopyTextButton } from './CopyTextButton';
import { CopyTextDialog } from './CopyTextDialog';
import { DocumentPreview } from './DocumentPreview';
import { SettingsDock } from './settings/SettingsDock';

/** Pass stable callbacks, so that a keystroke in the editor does not render the controls. */
interface Props {
  snapshot: DocumentSnapshot;
  onChangeSettings: (settings: DocumentSettings) => void;
  /** Opens the choice of bullets to hide, for a document that exceeds its page limit. */
  onShorten?: () => void;
  disabled: boolean;
}

const DesignBar = memo(function DesignBar({
  snapshot,
  onChangeSettings,
  onCopy,
  disabled,
}: Props & { onCopy: () => void }): ReactElement {
  return (
    <View style={styles.bar}>
      <ChoiceChips
        label="Design"
        options={DESIGNS.map((value) => ({ value, label: DESIGN_TABLE[value].label, disabled }))}
        value={snapshot.settings.design}
        onChange={(design) => onChangeSettings(updateSettings(snapshot.settings, { design }))}
        style={styles.designs}
      />
      <CopyTextButton onPress={onCopy} />
    </View>
  );
});

const Dock = memo(function Dock({ onChangeSettings, ...props }: Props): ReactElement {
  return (
    <SettingsDock
      {...props}
      onChange={(changes) => onChangeSettings(updateSettings(props.snapshot.settings, changes))}
    />
  );
});

/** The preview of a CV or a letter, with every control of its settings. It fills its parent. */
export function DocumentDesigner({
  snapshot,
  check,
  ...props
}: Props & { check: ExportCheck | undefined }): ReactElement {
  const [isCopying, setIsCopying] = useState(false);
  const startCopying = useCallback(() => setIsCopying(true), []);
  // The controls need a layout, so they follow typing after a pause, but a setting at once.
  const debouncedSnapshot = useDebouncedValue(snapshot);
  const controlsSnapshot = sameJson(debouncedSnapshot.settings, snapshot.settings)
    ? debouncedSnapshot
    : snapshot;
  return (
    <>
      <DesignBar {...props} snapshot={controlsSnapshot} onCopy={startCopying} />
      <DocumentPreview snapshot={snapshot} />
      <Dock {...props} snapshot={controlsSnapshot} />
      {isCopying && (
        <CopyTextDialog snapshot={snapshot} check={check} onClose={() => setIsCopying(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  designs: { flex: 1 },
});
