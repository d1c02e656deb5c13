import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { collections } from '@/domain/records/collections';
import { useOffline } from '@/hooks/useOffline';
import { usePreference } from '@/hooks/usePreference';
import { useRecords } from '@/hooks/useRecords';
import { useWindowClass } from '@/hooks/useWindowClass';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Loaded } from '../../display/Loaded';
import { Screen } from '../../layout/Screen';
import { EmptyTracker } from './EmptyTracker';
import { Tracker } from './Tracker';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'board', label: 'Board' },
] as const;

const openEditor = (): void => router.navigate('/applications/new');
const openImport = (): void => router.navigate('/import/applications');
const openProgress = (): void => router.navigate('/progress');

const HEADER_ACTIONS = [
  { label: 'Progress', icon: 'chart-bar', onPress: openProgress },
  { label: 'Import', icon: 'file-import-outline', onPress: openImport },
];

export function TrackerScreen(): ReactElement {
  const applications = useRecords(collections.applications);
  const offline = useOffline();
  const { wide } = useWindowClass();
  const [view, setView] = usePreference('applicationsView');
  const isBoardView = wide && view === 'board';

  if (!applications.value?.length) {
    return (
      <Screen title="Applications">
        <Loaded from={applications}>
          {() => <EmptyTracker onAdd={openEditor} onImport={openImport} />}
        </Loaded>
      </Screen>
    );
  }

  const actions = (
    <>
      {wide && <ChoiceChips label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      {HEADER_ACTIONS.map(({ label, ...action }) =>
        wide ? (
          <Button key={label} {...action}>
            {label}
          </Button>
        ) : (
          <IconButton key={label} label={label} {...action} />
        ),
      )}
    </>
  );
  return (
    <Screen
      title="Applications"
      actions={actions}
      width={isBoardView ? 'full' : 'readable'}
      scroll={false}
      fab={{ label: 'Add application', onPress: openEditor, disabled: offline }}
    >
      <Tracker applications={applications.value} isBoardView={isBoardView} />
    </Screen>
  );
}
