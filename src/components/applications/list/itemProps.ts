import type { Ref } from 'react';
import type { View } from 'react-native';
import type { Selection } from '@/hooks/applications/useSelection';
import type { Application } from '@/types/application.types';
import type { TrackerViewProps } from './trackerView.types';

/** The props of a card or a table row. Each is a primitive or stable, so that `memo` takes effect. */
export interface ItemProps extends Pick<TrackerViewProps, 'clock' | 'onMove'> {
  application: Application;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onSelect: Selection['setSelected'];
  chipRef: Ref<View> | undefined;
}

export function getItemProps(
  application: Application,
  { selection, cardFocus, clock, onMove }: TrackerViewProps,
): ItemProps {
  return {
    application,
    clock,
    onMove,
    isSelected: selection.isActive ? selection.isSelected(application.id) : undefined,
    onSelect: selection.setSelected,
    chipRef: cardFocus.getChipRef(application.id),
  };
}
