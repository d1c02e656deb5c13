import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupKey, groupSections } from '@/domain/cv/outline';
import type { Career } from '@/hooks/cv/useCareer';
import type { CvEditing } from '@/hooks/cv/useCvEditor';
import { useWindowClass } from '@/hooks/useWindowClass';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { CvSection } from '@/types/cv.types';
import { ReviewLink } from '../../tailoring/ReviewLink';
import { CorrectionsNotice } from './CorrectionsNotice';
import { FocusedBodyContext, type BodyFieldRef, type RegisterFocusedBody } from './focusedBody';
import { LineTools } from './LineTools';
import { NamePanel } from './NamePanel';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { SectionCard } from './SectionCard';
import { SectionTools } from './SectionTools';

interface Props {
  editor: CvEditing;
  career: Career;
  /** The sections as of the last pause in typing. */
  debouncedSections: CvSection[];
}

export function TextPane({ editor, career, debouncedSections }: Props): ReactElement {
  const { editSections, editSettings, addSection, newKey, readOnly } = editor;
  const { id, kind, name, sections } = editor.value;
  const { wide } = useWindowClass();
  const borderColor = usePalette().outlineVariant;
  const editing = { editSections, readOnly };
  const groups = groupSections(sections);

  const [focusedBody, setFocusedBody] = useState<BodyFieldRef>();
  const registerFocusedBody = useCallback<RegisterFocusedBody>((field) => {
    setFocusedBody(field);
    return () => setFocusedBody((current) => (current === field ? undefined : current));
  }, []);

  // A phone has room for one set of tools, directly above the keyboard.
  const toolbar = (
    <View style={[styles.toolbar, wide ? styles.top : styles.bottom, { borderColor }]}>
      {(wide || !focusedBody) && (
        <SectionTools
          sections={sections}
          evidence={career.evidence}
          addSection={addSection}
          {...editing}
        />
      )}
      {wide && <View style={styles.spacer} />}
      {(wide || focusedBody) && (
        <LineTools
          disabled={readOnly || !focusedBody}
          showDone={!wide}
          onCommand={(command) => focusedBody?.current?.runCommand(command)}
        />
      )}
    </View>
  );

  return (
    <FocusedBodyContext value={registerFocusedBody}>
      <View style={[arrange.fill, !wide && styles.toolbarAtBottom]}>
        {toolbar}
        <PaneScroller>
          {kind === 'tailored' && <ReviewLink cvId={id} />}
          <CorrectionsNotice sections={debouncedSections} wordings={career.wordings} {...editing} />
          <NamePanel
            name={name}
            profile={career.profile}
            editSettings={editSettings}
            readOnly={readOnly}
          />
          {groups.map((group, index) => (
            <SectionCard
              key={groupKey(group)}
              sections={group}
              newKey={newKey}
              isFirst={index === 0}
              isLast={index === groups.length - 1}
              {...editing}
            />
          ))}
        </PaneScroller>
      </View>
    </FocusedBodyContext>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  top: { paddingLeft: space.xs, borderBottomWidth: StyleSheet.hairlineWidth },
  toolbarAtBottom: { flexDirection: 'column-reverse' },
  bottom: {
    justifyContent: 'space-around',
    paddingHorizontal: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  spacer: { flexGrow: 1 },
});
