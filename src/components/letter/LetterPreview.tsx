import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { space } from '../../styles/metrics';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { DocumentPreview } from '../documents/DocumentPreview';
import { Muted } from '../display/Muted';

interface Props {
  snapshot: DocumentSnapshot;
  /** The name of the application's linked CV, if it has one. */
  cvName?: string;
}

export function LetterPreview({ snapshot, cvName }: Props): ReactElement {
  const design = DESIGN_TABLE[snapshot.settings.design].label;
  return (
    <>
      <Muted variant="bodySmall" numberOfLines={2} style={styles.caption}>
        {cvName === undefined
          ? `${design} design. Tailor a CV for this role, and the letter will match it.`
          : `${design} design, to match “${cvName}”.`}
      </Muted>
      <DocumentPreview snapshot={snapshot} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: space.lg, marginVertical: space.sm, textAlign: 'center' },
});
