import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { groupCvsByKind, listCvs, searchCvs } from '@/domain/cv/listing';
import { useApplications } from '@/hooks/applications/useApplication';
import { useCvLink } from '@/hooks/applications/useCvLink';
import { useCvSummaries } from '@/hooks/cv/useCvSummaries';
import type { Application } from '@/types/application.types';
import { dayOf, formatDay } from '@/utils/days';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { SearchField } from '../../forms/SearchField';
import { TickBox } from '../../forms/TickBox';
import { Dialog } from '../../overlays/Dialog';
import { RadioList } from '../../tailoring/RadioList';
import { PanelContent } from './PanelContent';

interface Props {
  application: Application;
  onClose: () => void;
}

const MAX_OPTION_COUNT = 5;

export function LinkCvDialog({ application, onClose }: Props): ReactElement {
  const cvs = useCvSummaries();
  const applications = useApplications();
  const { linkCv, saving, blocked } = useCvLink(application);
  const [query, setQuery] = useState('');
  const [pressedId, setPressedId] = useState(application.cvId);
  const [isSent, setSent] = useState(false);

  const rows = useMemo(
    () => listCvs(cvs.value ?? [], applications.value ?? []),
    [cvs.value, applications.value],
  );
  const matches = groupCvsByKind(searchCvs(rows, query)).filter((row) => row.type === 'card');
  const options = matches.slice(0, MAX_OPTION_COUNT).map(({ cv }) => ({
    value: cv.id,
    label: cv.name,
    detail: `${cv.kind === 'base' ? 'Base' : 'Tailored'} CV, edited ${formatDay(dayOf(cv.updatedAt))}`,
  }));
  const selectedId = (options.find(({ value }) => value === pressedId) ?? options[0])?.value;

  const openNewCv = (): void => {
    onClose();
    router.navigate('/cvs/new');
  };

  const renderOptions = (): ReactElement => (
    <>
      {rows.length > MAX_OPTION_COUNT && (
        <SearchField
          label={`Search ${formatCount(rows.length)} CVs`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {selectedId ? (
        <RadioList label="CV" options={options} value={selectedId} onChange={setPressedId} />
      ) : (
        <Muted>No CV matches.</Muted>
      )}
      <TickBox
        label="This is the CV I sent"
        detail="Keeps a copy of it as it is now."
        checked={isSent}
        onChange={setSent}
      />
    </>
  );

  return (
    <Dialog
      title="Link a CV"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Cancel</Button>
          {cvs.value?.length === 0 ? (
            <Button mode="contained" onPress={openNewCv}>
              New CV
            </Button>
          ) : (
            <Button
              mode="contained"
              loading={saving}
              disabled={blocked || !selectedId}
              onPress={() => selectedId && linkCv(selectedId, { isSent, onSaved: onClose })}
            >
              Link
            </Button>
          )}
        </>
      }
    >
      <PanelContent from={cvs}>
        {() => (rows.length > 0 ? renderOptions() : <Muted>You have no CV yet.</Muted>)}
      </PanelContent>
    </Dialog>
  );
}
