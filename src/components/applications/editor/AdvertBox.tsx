import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { describeAdvert } from '@/domain/applications/describeAdvert';
import { pasteAdvert } from '@/hooks/adverts/pasteAdvert';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from '../../controls/Button';
import { TextField } from '../../forms/TextField';
import { Panel } from '../../layout/Panel';
import { LinkNotice } from './LinkNotice';
import { PasteTarget } from './PasteTarget';
import type { AdvertFormProps } from './roleForm.types';

const EMPTY_HINT =
  'Paste it, and the details fill in below. It is read on this device, not sent to AI.';

interface Props extends AdvertFormProps {
  title: string;
  autoFocus?: boolean;
}

export function AdvertBox({ title, autoFocus, form, reader }: Props): ReactElement {
  const { control } = form;
  const isEmpty = useWatch({ control, name: 'postingText', compute: (text) => text === '' });
  const summary = isEmpty ? undefined : reader.advert && describeAdvert(reader.advert);
  useAnnouncement(summary);
  return (
    <Panel
      title={title}
      action={
        isEmpty && (
          <Button icon="clipboard-text-outline" onPress={() => void pasteAdvert(reader)}>
            Paste
          </Button>
        )
      }
    >
      <LinkNotice form={form} reader={reader} />
      <PasteTarget onPaste={reader.pasteIfEmpty}>
        <TextField
          control={control}
          name="postingText"
          label="Posting text"
          placeholder="Paste the whole posting, or its link"
          hint={isEmpty ? EMPTY_HINT : summary}
          autoFocus={autoFocus}
          lines={4}
          maxLines={4}
          onChangeText={reader.onPostingChange}
        />
      </PasteTarget>
    </Panel>
  );
}
