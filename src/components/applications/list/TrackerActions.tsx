import { memo, type ReactElement } from 'react';
import { useOffline } from '@/hooks/useOffline';
import { useWindowClass } from '@/hooks/useWindowClass';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Menu } from '../../overlays/Menu';
import { openImport, openOffers, openProgress, openReport } from './trackerRoutes';

interface Props {
  onSelect: () => void;
  /** Undefined while no application is silent. */
  onCloseSilent: (() => void) | undefined;
}

export const TrackerActions = memo(function TrackerActions({
  onSelect,
  onCloseSilent,
}: Props): ReactElement {
  const offline = useOffline();
  const { wide } = useWindowClass();
  const closeSilentItem = onCloseSilent && {
    label: 'Close all with no reply',
    icon: 'archive-outline',
    disabled: offline,
    onPress: onCloseSilent,
  };
  const menuItems = [
    { label: 'Select several', icon: 'format-list-checks', onPress: onSelect },
    ...(closeSilentItem ? [closeSilentItem] : []),
    { label: 'Compare offers', icon: 'trophy-outline', onPress: openOffers },
    { label: 'Search report', icon: 'file-export-outline', onPress: openReport },
  ];

  if (!wide) {
    const importItem = { label: 'Import', icon: 'file-import-outline', onPress: openImport };
    return (
      <>
        <IconButton icon="chart-bar" label="Progress" onPress={openProgress} />
        <Menu label="More actions" items={[...menuItems, importItem]} />
      </>
    );
  }
  return (
    <>
      <Button icon="chart-bar" onPress={openProgress}>
        Progress
      </Button>
      <Button icon="file-import-outline" onPress={openImport}>
        Import
      </Button>
      <Menu label="More actions" items={menuItems} />
    </>
  );
});
