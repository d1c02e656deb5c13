import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { getSectionLabel } from '../../domain/cv/describeSection';
import { updateSectionLines } from '../../domain/cv/outline';
import { moveLineToSection } from '../../domain/cv/placement';
import { removeLine, updateLine } from '../../domain/lines/lineCommands';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { arrange } from '../../styles/arrange';
import type { CvSection } from '../../types/cv.types';
import { EVIDENCE_LIMITS } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import { Button } from '../controls/Button';
import { Input } from '../forms/Input';
import { Dialog } from '../overlays/Dialog';
import { Menu } from '../overlays/Menu';
import { LineSources } from './LineSources';

interface Props {
  editing: DocumentEditing;
  sections: readonly CvSection[];
  section: CvSection;
  line: Line;
  onClose: () => void;
}

/** The evidence behind one line, and the commands that do not fit in the toolbar. */
export function LineDialog({ editing, sections, section, line, onClose }: Props): ReactElement {
  const { editSections, readOnly } = editing;
  const editLines = (change: (lines: Line[]) => Line[], undoGroup?: string): void =>
    editSections((current) => updateSectionLines(current, section.key, change), undoGroup);
  const editLine = (change: (line: Line) => Line, undoGroup?: string): void =>
    editLines((lines) => updateLine(lines, line.id, change), undoGroup);

  const moveItems = sections
    .filter((target) => target !== section && !target.hidden)
    .map((target) => ({
      label: getSectionLabel(target),
      onPress: () => {
        onClose();
        editSections((current) => moveLineToSection(current, line.id, target.key));
      },
    }));
  const deleteLine = (): void => {
    onClose();
    editLines((lines) => removeLine(lines, line.id));
  };

  return (
    <Dialog
      title="This line"
      onDismiss={onClose}
      actions={
        <Button mode="contained" onPress={onClose}>
          Done
        </Button>
      }
    >
      <Text variant="bodyLarge">{line.text.trim() || 'An empty line'}</Text>
      <LineSources editing={editing} section={section} line={line} onEdit={editLine} />
      {line.kind === 'name' && (
        <Input
          label="Group"
          hint="Names in one group print on one labelled line."
          value={line.group ?? ''}
          maxLength={EVIDENCE_LIMITS.group}
          readOnly={readOnly}
          onChangeText={(text) =>
            editLine((current) => ({ ...current, group: text || undefined }), `${line.id}.group`)
          }
        />
      )}
      <View style={arrange.wrap}>
        {moveItems.length > 0 && (
          <Menu
            label="Move to"
            items={moveItems}
            trigger={(open) => (
              <Button icon="swap-vertical" disabled={readOnly} onPress={open}>
                Move to…
              </Button>
            )}
          />
        )}
        <Button icon="delete-outline" destructive disabled={readOnly} onPress={deleteLine}>
          Delete line
        </Button>
      </View>
    </Dialog>
  );
}
