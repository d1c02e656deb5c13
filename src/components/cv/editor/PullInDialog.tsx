import { useMemo, useState, type ReactElement } from 'react';
import { withIds } from '../../../domain/cv/evidenceChoices';
import { sizeProblem } from '../../../domain/cv/limits';
import { pullIn, unusedEvidence } from '../../../domain/cv/pullIn';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { notify } from '../../../hooks/feedback';
import type { CvSection } from '../../../types/cv.types';
import type { Evidence } from '../../../types/evidence.types';
import { countOf } from '../../../utils/text';
import { Button } from '../../layout/Button';
import { Dialog } from '../../layout/Dialog';
import { Muted } from '../../layout/Muted';
import { Notice } from '../../layout/Notice';
import { EvidencePicker } from '../EvidencePicker';

interface Props extends SectionEditing {
  sections: CvSection[];
  evidence: readonly Evidence[];
  onClose: () => void;
}

export function PullInDialog({
  sections,
  evidence,
  editSections,
  readOnly,
  onClose,
}: Props): ReactElement {
  const unused = useMemo(() => unusedEvidence(sections, evidence), [sections, evidence]);
  const [ids, setIds] = useState<string[]>([]);
  const [problem, setProblem] = useState<string>();
  const ticked = new Set(ids);
  const chosen = unused.filter(({ id }) => ticked.has(id));

  const add = (): void => {
    const tooMuch = sizeProblem(pullIn(sections, chosen));
    setProblem(tooMuch);
    if (tooMuch) return;
    editSections((all) => pullIn(all, chosen));
    notify(`Added ${countOf(chosen.length, 'item')}.`);
    onClose();
  };

  return (
    <Dialog
      title="Add from evidence"
      onDismiss={onClose}
      actions={
        <>
          {problem !== undefined && <Notice tone="error">{problem}</Notice>}
          <Button onPress={onClose}>Cancel</Button>
          <Button mode="contained" disabled={readOnly || chosen.length === 0} onPress={add}>
            Add to CV
          </Button>
        </>
      }
    >
      <Muted>
        {unused.length > 0
          ? 'These are not on this CV yet.'
          : 'There is nothing more to add. What you save on the Evidence tab will show here.'}
      </Muted>
      <EvidencePicker
        evidence={unused}
        isTicked={(id) => ticked.has(id)}
        onTick={(changed, on) => setIds(withIds(ids, changed, on))}
      />
    </Dialog>
  );
}
