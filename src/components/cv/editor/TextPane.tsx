import { useMemo, type ReactElement, type ReactNode } from 'react';
import { getGroupKey, groupSections } from '@/domain/cv/outline';
import { findUnusedLines } from '@/domain/cv/unusedEvidence';
import type { Career } from '@/hooks/cv/useCareer';
import type { CvEditing } from '@/hooks/cv/useCvEditor';
import { useCorrections } from '@/hooks/lines/useCorrections';
import type { LineEditor } from '@/hooks/lines/useLineEditor';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { CvSection } from '@/types/cv.types';
import type { Line } from '@/types/line.types';
import { CorrectionsNotice } from '../../corrections/CorrectionsNotice';
import { LineToolbar } from '../../lines/LineToolbar';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { ReviewLink } from '../../tailoring/ReviewLink';
import { CvLinesContext, UnusedLinesContext } from './cvLinesContext';
import { HeadlinePanel } from './HeadlinePanel';
import { NamePanel } from './NamePanel';
import { SectionCard } from './SectionCard';
import { SectionTools } from './SectionTools';

interface Props {
  cvEditor: CvEditing;
  lineEditor: LineEditor;
  career: Career;
  /** The sections as of the last pause in typing. */
  debouncedSections: CvSection[];
  getRequirements: (line: Line) => string[];
  /** Shown above the CV. */
  children?: ReactNode;
}

export function TextPane({
  cvEditor,
  lineEditor,
  career,
  debouncedSections,
  getRequirements,
  children,
}: Props): ReactElement {
  const { editSections, editSettings, addSection, newKey, readOnly } = cvEditor;
  const { id, kind, name, headline, sections } = cvEditor.value;
  const { wordings, language } = lineEditor;
  const groups = groupSections(sections);
  const groupLimit = useRowLimit(groups.length, 2);

  const review = useCorrections(debouncedSections, lineEditor);
  const unusedLines = useMemo(
    () => findUnusedLines(debouncedSections, wordings, language),
    [debouncedSections, wordings, language],
  );
  const cvLines = useMemo(
    () => ({ editor: lineEditor, flags: review.flags, getRequirements }),
    [lineEditor, review.flags, getRequirements],
  );

  return (
    <LineToolbar
      editor={lineEditor}
      sections={sections}
      documentTools={
        <SectionTools
          cvId={id}
          sections={sections}
          evidence={career.evidence}
          addSection={addSection}
          editing={lineEditor}
        />
      }
    >
      <PaneScroller>
        {kind === 'tailored' && <ReviewLink cvId={id} />}
        <CorrectionsNotice review={review} editing={lineEditor} noun="CV" />
        {children}
        <HeadlinePanel
          headline={headline}
          profile={career.profile}
          editSettings={editSettings}
          readOnly={readOnly}
        />
        <CvLinesContext value={cvLines}>
          <UnusedLinesContext value={unusedLines}>
            {groups.slice(0, groupLimit).map((group, index) => (
              <SectionCard
                key={getGroupKey(group)}
                sections={group}
                newKey={newKey}
                isFirst={index === 0}
                isLast={index === groups.length - 1}
                editSections={editSections}
                readOnly={readOnly}
              />
            ))}
          </UnusedLinesContext>
        </CvLinesContext>
        <NamePanel name={name} editSettings={editSettings} readOnly={readOnly} />
      </PaneScroller>
    </LineToolbar>
  );
}
