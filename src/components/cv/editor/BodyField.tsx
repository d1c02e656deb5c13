import { memo, type ReactElement } from 'react';
import { isNameList } from '../../../domain/cv/body';
import { sectionLabel } from '../../../domain/cv/describeSection';
import { problemWith } from '../../../domain/cv/limits';
import { updateSections } from '../../../domain/cv/outline';
import { continueList } from '../../../domain/cv/typing';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { cvSectionSchema, type CvSection } from '../../../types/cv.types';
import { Input } from '../../forms/Input';

interface Props extends SectionEditing {
  section: CvSection;
  autoFocus?: boolean;
}

export const BodyField = memo(function BodyField({
  section,
  editSections,
  ...input
}: Props): ReactElement {
  const { key, kind, body } = section;
  const write = (typed: string): void =>
    editSections(
      (sections) => updateSections(sections, [key], { body: continueList(body, typed) }),
      key,
    );
  return (
    <Input
      label="Text"
      aria-label={`${sectionLabel(section)} text`}
      placeholder={
        isNameList(kind) ? 'Separate them with commas' : 'Start a line with - for a bullet'
      }
      lines={2}
      maxLines={40}
      value={body}
      error={problemWith(cvSectionSchema.entries.body, body)}
      onChangeText={write}
      {...input}
    />
  );
});
