import { getFurthestStage, STAGES } from '../../applications/stages';
import type { RowReading } from './rows/readRows';
import type { ImportedApplication, TimelineStep } from './tracker';

type RowEdit = Partial<ImportedApplication>;

function redateTimeline(edited: ImportedApplication, edit: RowEdit): TimelineStep[] | undefined {
  const { timeline, status, statusDate } = edited;
  const appliedIndex = timeline?.findIndex(({ to }) => to === 'applied');
  return timeline?.map((step, index) => {
    const isCurrent = index === timeline.length - 1 && step.to === status;
    const appliedDate = index === appliedIndex ? edit.appliedDate : undefined;
    return { ...step, date: (isCurrent ? statusDate : appliedDate) ?? step.date };
  });
}

/** The status date is the date of applying while the status is Applied, or where it borrowed it. */
function followsAppliedDate({ application, isDateBorrowed }: RowReading, edit: RowEdit): boolean {
  const status = edit.status ?? application.status;
  return (
    status === 'applied' || (isDateBorrowed && application.statusDate === application.appliedDate)
  );
}

/** Applies `edit`, and moves every other copy of a corrected date with it. */
export function applyRowEdit(row: RowReading, edit: RowEdit): RowReading {
  const edited = { ...row.application, ...edit };
  const statusDate =
    edit.statusDate ??
    (followsAppliedDate(row, edit) ? edited.appliedDate : undefined) ??
    edited.statusDate;
  const stageField = STAGES.find(({ status }) => status === edited.status)?.field;
  const stageDate = stageField && edit.statusDate ? { [stageField]: edit.statusDate } : {};
  const previousStatus =
    edit.outcome && edited.previousStatus ? getFurthestStage(edited) : edited.previousStatus;
  const application = { ...edited, ...stageDate, statusDate, previousStatus };
  return {
    ...row,
    application: { ...application, timeline: redateTimeline(application, edit) },
    isDateBorrowed:
      row.isDateBorrowed &&
      !edit.statusDate &&
      !(edited.status === 'applied' && edited.appliedDate),
    isStatusMissing: row.isStatusMissing && !edit.status,
    doubts: edit.status ? [] : row.doubts,
  };
}
