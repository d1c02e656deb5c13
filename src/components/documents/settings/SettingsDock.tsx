import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLengthAdvice } from '@/domain/documents/lengthAdvice';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Scroller } from '../../scrolling/Scroller';
import { ColorPanel } from './ColorPanel';
import { LanguagePanel } from './LanguagePanel';
import { LayoutPanel } from './LayoutPanel';
import { LengthStatus } from './LengthStatus';
import { OptionsPanel } from './OptionsPanel';
import { PageLimitChips } from './PageLimitChips';
import type { SettingsPanelProps } from './settingsPanel.types';
import { SettingsTabs, type SettingsTab } from './SettingsTabs';

interface Props extends SettingsPanelProps {
  onShorten?: () => void;
}

/** Opens one short panel at a time below the preview, so that each change is seen as it is made. */
export function SettingsDock({ onShorten, ...panelProps }: Props): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const [openTab, setOpenTab] = useState<SettingsTab>();
  const advice = getLengthAdvice(panelProps.snapshot);
  const lengthStatus = <LengthStatus {...panelProps} advice={advice} onShorten={onShorten} />;
  const panels: Record<SettingsTab, ReactNode> = {
    Length: (
      <>
        <PageLimitChips {...panelProps} />
        {lengthStatus}
      </>
    ),
    Layout: <LayoutPanel {...panelProps} />,
    Colour: <ColorPanel {...panelProps} />,
    Language: <LanguagePanel {...panelProps} />,
    Options: <OptionsPanel {...panelProps} />,
  };
  const content = openTab ? panels[openTab] : advice.needsAttention && lengthStatus;

  return (
    <View role="group" aria-label="Document settings" style={[styles.dock, { borderColor }]}>
      <SettingsTabs
        openTab={openTab}
        onToggle={(tab) => setOpenTab(tab === openTab ? undefined : tab)}
      />
      {content && (
        <Scroller key={openTab} contentContainerStyle={styles.panel}>
          {content}
        </Scroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel follows its tab in focus order, but opens above it, so that the tabs never move.
  dock: {
    flexDirection: 'column-reverse',
    maxHeight: '55%',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  panel: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
