import { useCallback, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { toggleIds } from '../../domain/cv/evidenceChoices';
import { LANGUAGE_OPTIONS } from '../../domain/documents/settingLabels';
import { allLoaded } from '../../domain/records/loadables';
import { useCareer, type Career } from '../../hooks/cv/useCareer';
import { useCvSummaries } from '../../hooks/cv/useCvSummaries';
import { useNewCv } from '../../hooks/cv/useNewCv';
import type { CvSummary } from '../../types/cv.types';
import { Notice } from '../display/Notice';
import { FormScreen } from '../forms/FormScreen';
import { Select } from '../forms/Select';
import { TextField } from '../forms/TextField';
import { Panel } from '../layout/Panel';
import { RecordScreen } from '../layout/RecordScreen';
import { StartWithCvNotice } from '../onboarding/StartWithCvNotice';
import { DesignPicker } from './DesignPicker';
import { EvidencePicker } from './EvidencePicker';

function NewCvForm({ career, cvs }: { career: Career; cvs: CvSummary[] }): ReactElement {
  const editor = useNewCv(career, cvs);
  const { control, getValues } = editor.form;
  const { field: settings } = useController({ control, name: 'settings' });
  const { field: exclusions, fieldState } = useController({ control, name: 'leftOut' });
  const excludedIds = new Set(exclusions.value);
  const setExcludedIds = exclusions.onChange;
  const selectEvidence = useCallback(
    (ids: string[], isSelected: boolean) =>
      setExcludedIds(toggleIds(getValues('leftOut'), ids, !isSelected)),
    [getValues, setExcludedIds],
  );

  return (
    <FormScreen
      title="New CV"
      back="/cvs"
      editor={editor}
      saveLabel="Build CV"
      banner={fieldState.error && <Notice tone="error">{fieldState.error.message}</Notice>}
    >
      {career.evidence.length === 0 && (
        <StartWithCvNotice>
          You have no evidence yet, so a CV built here starts empty.
        </StartWithCvNotice>
      )}
      <TextField
        control={control}
        name="name"
        label="CV name"
        hint="Recruiters see this as the file’s name."
      />
      <DesignPicker
        value={settings.value.design}
        onChange={(design) => settings.onChange({ ...settings.value, design })}
      />
      <Select
        label="Language of headings and dates"
        options={LANGUAGE_OPTIONS}
        value={settings.value.language}
        onChange={(language) => settings.onChange({ ...settings.value, language })}
      />
      {career.evidence.length > 0 && (
        <Panel title="What goes in">
          <EvidencePicker
            evidence={career.evidence}
            isSelected={(id) => !excludedIds.has(id)}
            onSelect={selectEvidence}
          />
        </Panel>
      )}
    </FormScreen>
  );
}

export function NewCvScreen(): ReactElement {
  const loaded = allLoaded({ career: useCareer(), cvs: useCvSummaries() });
  return (
    <RecordScreen from={loaded} title="New CV" noun="CV" back="/cvs">
      {(records) => <NewCvForm {...records} />}
    </RecordScreen>
  );
}
