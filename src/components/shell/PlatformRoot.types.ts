import type { PropsWithChildren } from 'react';
import type { Preferences } from '../../types/preferences.types';

export type PlatformRootProps = PropsWithChildren<Pick<Preferences, 'appearance'>>;
