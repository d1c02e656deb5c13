import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { entryDetails } from '../../domain/cv/describeSection';
import { getBody } from '../../domain/lines/lineText';
import { arrange } from '../../styles/arrange';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';

interface Props {
  snapshot: DocumentSnapshot;
}

interface TextSection {
  title: string;
  details?: string;
  body: string;
}

function getTextSections(snapshot: DocumentSnapshot): TextSection[] {
  if (snapshot.kind !== 'cv') return [{ title: snapshot.subject, body: getBody(snapshot.lines) }];
  return snapshot.sections
    .map((section) => ({ ...section, body: getBody(section.lines) }))
    .filter(({ entry, body }) => entry !== undefined || body.trim() !== '')
    .map(({ heading, entry, body }) => ({
      title: entry?.title ?? heading,
      details: entry && entryDetails(entry),
      body,
    }));
}

/** Renders a document as reflowing text. Unlike the page preview, it loads no fonts or code. */
export function SnapshotText({ snapshot }: Props): ReactElement {
  return (
    <View style={arrange.stack}>
      {getTextSections(snapshot).map(({ title, details, body }, index) => (
        <View key={index}>
          {title.trim() !== '' && <Heading level={3}>{title}</Heading>}
          {Boolean(details) && <Muted>{details}</Muted>}
          {body.trim() !== '' && (
            <Text variant="bodyMedium" selectable>
              {body.trim()}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
