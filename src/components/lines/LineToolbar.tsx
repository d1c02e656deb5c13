import { useState, type MouseEvent, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { moveLine, toggleBullet, updateLine } from '../../domain/lines/lineCommands';
import type { LineEditor } from '../../hooks/lines/useLineEditor';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { IconButton } from '../controls/IconButton';
import { BottomToolbar } from '../layout/BottomToolbar';
import { FormatButtons } from '../formats/FormatButtons';
import { LinkDialog } from '../formats/LinkDialog';
import { LineDialog } from './LineDialog';

interface Props {
  editor: LineEditor;
  sections: readonly CvSection[];
  /** Commands for the whole document. A phone shows them while no line has the focus. */
  documentTools?: ReactNode;
  /** Hides bold, italic and links, for text that is only ever copied. */
  isPlainText?: boolean;
  /** The scrolling content that holds the lines. */
  children: ReactNode;
}

interface LineTool {
  label: string;
  icon: string;
  command: (lines: Line[], lineId: string) => Line[];
}

const LINE_TOOLS: LineTool[] = [
  {
    label: 'Bullet on or off',
    icon: 'format-list-bulleted',
    command: (lines, id) => updateLine(lines, id, toggleBullet),
  },
  { label: 'Move line up', icon: 'arrow-up', command: (lines, id) => moveLine(lines, id, -1) },
  { label: 'Move line down', icon: 'arrow-down', command: (lines, id) => moveLine(lines, id, 1) },
];

// By default a browser blurs the text input on mousedown.
const KEEP_FOCUS_PROPS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

/** Commands for the active line: above the content on a wide window, above a phone's keyboard. */
export function LineToolbar({
  editor,
  sections,
  documentTools,
  isPlainText,
  children,
}: Props): ReactElement {
  const { focus, readOnly } = editor;
  const { activeLine, isFocused } = useStore(focus.store);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  const { wide } = useWindowClass();
  const palette = usePalette();
  const section = sections.find(({ key }) => key === activeLine?.sectionKey);
  const line = section?.lines.find(({ id }) => id === activeLine?.lineId);
  const disabled = readOnly || !line;

  const runCommand = ({ command }: LineTool): void => {
    if (!section || !line) return;
    const caret = focus.getCaret();
    editor.editLines(section.key, (lines) => ({ lines: command(lines, line.id), caret }));
  };

  const lineTools = (
    <View {...KEEP_FOCUS_PROPS} style={[styles.lineTools, !wide && arrange.fill]}>
      {!isPlainText && (
        <FormatButtons
          editor={editor}
          address={line && activeLine}
          onEditLink={() => setIsLinkDialogOpen(true)}
        />
      )}
      {LINE_TOOLS.map((tool) => (
        <IconButton
          key={tool.label}
          label={tool.label}
          icon={tool.icon}
          disabled={disabled}
          onPress={() => runCommand(tool)}
        />
      ))}
      <IconButton
        label="Line options"
        icon="dots-vertical"
        disabled={disabled}
        onPress={() => setIsDialogOpen(true)}
      />
      {!wide && (
        <View style={styles.atEnd}>
          <IconButton
            label="Done"
            icon="check"
            color={palette.primary}
            onPress={() => Keyboard.dismiss()}
          />
        </View>
      )}
    </View>
  );

  const bottomTools = !wide && isFocused ? lineTools : documentTools;
  const borderColor = palette.outlineVariant;

  return (
    <View style={arrange.fill}>
      {wide && <View style={[styles.toolbar, styles.top, { borderColor }]}>{lineTools}</View>}
      {children}
      {bottomTools !== undefined && (
        <BottomToolbar style={[styles.toolbar, styles.bottom, { borderColor }]}>
          {bottomTools}
        </BottomToolbar>
      )}
      {isLinkDialogOpen && section && line && (
        <LinkDialog
          editor={editor}
          sectionKey={section.key}
          line={line}
          onClose={() => setIsLinkDialogOpen(false)}
        />
      )}
      {isDialogOpen && section && line && (
        <LineDialog
          editing={editor}
          sections={sections}
          section={section}
          line={line}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  bottom: { justifyContent: 'space-around', borderTopWidth: StyleSheet.hairlineWidth },
  lineTools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  atEnd: { marginLeft: 'auto' },
});
