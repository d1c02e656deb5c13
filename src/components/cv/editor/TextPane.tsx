import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { groupKey, groupSections } from '../../../domain/cv/outline';
import type { Career } from '../../../hooks/cv/useCareer';
import type { CvEditing } from '../../../hooks/cv/useCvEditor';
import { useSettled } from '../../../hooks/documents/useSettled';
import { arrange } from '../../../styles/arrange';
import { Button } from '../../layout/Button';
import { ReviewLink } from '../../tailoring/ReviewLink';
import { AddSectionButton } from './AddSectionButton';
import { CorrectionsNotice } from './CorrectionsNotice';
import { NamePanel } from './NamePanel';
import { PaneScroller } from './PaneScroller';
import { PullInDialog } from './PullInDialog';
import { SectionCard } from './SectionCard';

interface Props {
  editor: CvEditing;
  career: Career;
}

export function TextPane({ editor, career }: Props): ReactElement {
  const { editSections, editSettings, addSection, newKey, readOnly } = editor;
  const { id, kind, name, sections } = editor.value;
  const [pulling, setPulling] = useState(false);
  const settledSections = useSettled(sections);
  const editing = { editSections, readOnly };
  const groups = groupSections(sections);

  return (
    <PaneScroller>
      {kind === 'tailored' && <ReviewLink cvId={id} />}
      <CorrectionsNotice sections={settledSections} wordings={career.wordings} {...editing} />
      <NamePanel
        name={name}
        profile={career.profile}
        editSettings={editSettings}
        readOnly={readOnly}
      />
      <View style={arrange.wrap}>
        <Button
          mode="contained-tonal"
          icon="playlist-plus"
          disabled={readOnly}
          onPress={() => setPulling(true)}
        >
          Add from evidence
        </Button>
        <AddSectionButton sections={sections} disabled={readOnly} onAdd={addSection} />
      </View>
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
      {pulling && (
        <PullInDialog
          sections={sections}
          evidence={career.evidence}
          onClose={() => setPulling(false)}
          {...editing}
        />
      )}
    </PaneScroller>
  );
}
