import type { ReactElement } from 'react';
import type { TailorSource } from '../../domain/tailoring/sources';
import type { CvSummary } from '../../types/cv.types';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { RadioList } from './RadioList';

interface Props {
  sources: readonly TailorSource[];
  source: TailorSource;
  /** The application's current tailored CV, which a new copy would unlink. */
  linkedCv: CvSummary | undefined;
  onSelect: (value: string) => void;
}

export function SourcePanel({ sources, source, linkedCv, onSelect }: Props): ReactElement {
  return (
    <Panel title="Start from">
      <RadioList label="Start from" options={sources} value={source.value} onChange={onSelect} />
      {source.cv && source.cv !== linkedCv && (
        <Muted>You work on a copy, so the original does not change.</Muted>
      )}
      {linkedCv && source.cv !== linkedCv && (
        <Muted>{`The new CV becomes this role’s. “${linkedCv.name}” stays in your CVs.`}</Muted>
      )}
    </Panel>
  );
}
