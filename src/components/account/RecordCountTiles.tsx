import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shelves } from '../../domain/records/shelves';
import { useRecords } from '../../hooks/useRecords';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { Tile } from '../layout/Tile';

/** A dash for records that are not loaded, which must not read as zero. */
function formatCount(records: readonly unknown[] | undefined): string {
  return records?.length.toLocaleString('en') ?? '–';
}

export function RecordCountTiles(): ReactElement {
  const applications = useRecords(shelves.applications).value;
  const evidence = useRecords(shelves.evidence).value;
  const cvs = useRecords(shelves.cvs).value;
  return (
    <View style={[arrange.wrap, styles.tiles]}>
      <Tile
        icon="briefcase"
        tone="info"
        title={formatCount(applications)}
        caption="Applications"
        onPress={() => router.navigate('/applications')}
      />
      <Tile
        icon="account-voice"
        title={formatCount(applications?.filter(({ status }) => status === 'interviewing'))}
        caption="Interviewing"
        onPress={() => router.push('/progress')}
      />
      <Tile
        icon="star-box-multiple"
        tone="warning"
        title={formatCount(evidence)}
        caption="Evidence items"
        onPress={() => router.navigate('/evidence')}
      />
      <Tile
        icon="file-document"
        tone="success"
        title={formatCount(cvs)}
        caption="CVs"
        onPress={() => router.navigate('/cvs')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
});
