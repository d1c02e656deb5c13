import type { ReactElement } from 'react';
import { PAGE_LIMITS } from '@/types/documentSettings.types';
import { countOf } from '@/utils/text';
import { ChoiceChips } from '../../forms/ChoiceChips';
import type { SettingsPanelProps } from './settingsPanel.types';

const NO_LIMIT = 'none';

export function PageLimitChips({ snapshot, onChange, disabled }: SettingsPanelProps): ReactElement {
  return (
    <ChoiceChips
      label="Fit to"
      options={[
        { value: NO_LIMIT, label: 'Any', disabled },
        ...PAGE_LIMITS.map((limit) => ({
          value: String(limit),
          label: countOf(limit, 'page'),
          disabled,
        })),
      ]}
      value={String(snapshot.settings.maxPages ?? NO_LIMIT)}
      onChange={(value) =>
        onChange({ maxPages: PAGE_LIMITS.find((limit) => String(limit) === value) })
      }
    />
  );
}
