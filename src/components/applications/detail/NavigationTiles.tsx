import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/metrics';
import { Tile } from '../../controls/Tile';

/** Keyed by the route segment under `/applications/[id]`. */
const TILES = {
  fit: { icon: 'clipboard-check-outline', title: 'Assess fit', caption: 'Evidence and gaps' },
  tailor: {
    icon: 'file-document-edit-outline',
    title: 'Tailor CV',
    caption: 'With AI, or by hand',
  },
  letter: { icon: 'email-edit-outline', title: 'Cover letter', caption: 'In your CV’s design' },
  interview: { icon: 'clipboard-text-outline', title: 'Interview notes', caption: 'What to say' },
};

interface Props {
  applicationId: string;
  segments: (keyof typeof TILES)[];
}

export function NavigationTiles({ applicationId, segments }: Props): ReactElement {
  return (
    <View style={styles.tiles}>
      {segments.map((segment) => (
        <Tile
          key={segment}
          {...TILES[segment]}
          onPress={() => router.navigate(`/applications/${applicationId}/${segment}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
});
