import { getLocales } from 'expo-localization';
import { paperForRegion } from '../../domain/cv/paper';
import type { Paper } from '../../types/cv.types';

/** The paper that is usual where the device is set to be. */
export function localPaper(): Paper {
  return paperForRegion(getLocales()[0].regionCode);
}
