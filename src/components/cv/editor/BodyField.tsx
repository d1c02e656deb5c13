import {
  memo,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { isNameList } from '../../../domain/cv/body';
import { sectionLabel } from '../../../domain/cv/describeSection';
import { problemWith } from '../../../domain/cv/limits';
import { useBodyInput } from '../../../hooks/cv/useBodyInput';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { CV_LIMITS, cvSectionSchema, type CvSection } from '../../../types/cv.types';
import { Input } from '../../forms/Input';
import { FocusedBodyContext, type BodyFieldHandle } from './focusedBody';

interface Props extends SectionEditing {
  section: CvSection;
  autoFocus?: boolean;
}

export const BodyField = memo(function BodyField({
  section,
  editSections,
  readOnly,
  autoFocus,
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, runCommand } = useBodyInput(section, editSections, isFocused);

  const handleRef = useRef<BodyFieldHandle>(null);
  useImperativeHandle(handleRef, () => ({ runCommand }));
  const registerFocusedBody = useContext(FocusedBodyContext);
  useEffect(
    () => (isFocused ? registerFocusedBody?.(handleRef) : undefined),
    [isFocused, registerFocusedBody],
  );

  return (
    <Input
      {...inputProps}
      label="Text"
      aria-label={`${sectionLabel(section)} text`}
      placeholder={
        isNameList(section.kind) ? 'Separate them with commas' : 'Start a line with - for a bullet'
      }
      error={problemWith(cvSectionSchema.entries.body, section.body)}
      lines={1}
      // The field grows without limit, so that only the pane scrolls.
      maxLines={CV_LIMITS.body}
      scrollEnabled={false}
      readOnly={readOnly}
      autoFocus={autoFocus}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
});
