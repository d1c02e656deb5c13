import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Holdings } from '../../../domain/backup/backup';
import type { BackupReading } from '../../../domain/backup/readBackup';
import { useBackupImport, useHoldings } from '../../../hooks/backup/useBackupImport';
import { goBack } from '../../../hooks/navigation';
import { arrange } from '../../../styles/arrange';
import { Loaded } from '../../layout/Loaded';
import { Notice } from '../../layout/Notice';
import { Screen } from '../../layout/Screen';
import { ProblemList } from '../ProblemList';
import { SaveBar } from '../SaveBar';
import { BackupList } from './BackupList';

interface Props {
  reading: BackupReading;
  /** The file's name. */
  name?: string;
  back: Href;
  onStartAgain: () => void;
}

const TITLE = 'Import your data';

function Choices({
  reading,
  name,
  back,
  onStartAgain,
  held,
}: Props & { held: Holdings }): ReactElement {
  const { items, ticked, tick, saver, save } = useBackupImport(reading.backup, held, () =>
    goBack(back),
  );
  const header = (
    <View style={arrange.stack}>
      <Notice tone="info" title="A Meritfolio download">
        {items.length > 0
          ? 'All that you wrote comes back, with its notes, timelines, letters and sent copies. Your plan, AI consent and AI runs stay as they are.'
          : 'It was made from an empty account, so there is nothing to bring back.'}
      </Notice>
      <ProblemList problems={reading.problems} />
    </View>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={name}
      back={back}
      scroll={false}
      footer={
        <SaveBar
          saver={saver}
          count={ticked.size}
          noun="item"
          onSave={save}
          onStartAgain={onStartAgain}
        />
      }
    >
      <BackupList
        header={header}
        items={items}
        ticked={ticked}
        onTick={tick}
        disabled={saver.progress !== undefined}
      />
    </Screen>
  );
}

/** The preview of our own JSON download, whichever import screen it was chosen on. */
export function BackupPreview(props: Props): ReactElement {
  const held = useHoldings();
  if (held.state === 'ready') return <Choices {...props} held={held.value} />;
  return (
    <Screen title={TITLE} back={props.back}>
      <Loaded from={held}>{() => null}</Loaded>
    </Screen>
  );
}
