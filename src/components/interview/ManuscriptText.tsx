import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { entryDetails } from '../../domain/cv/describeSection';
import { arrange } from '../../styles/arrange';
import type { Manuscript } from '../../types/manuscript.types';
import { Heading } from '../layout/Heading';
import { Muted } from '../layout/Muted';

interface Props {
  manuscript: Manuscript;
}

interface TextSection {
  title: string;
  details?: string;
  body: string;
}

function getTextSections(manuscript: Manuscript): TextSection[] {
  if (manuscript.kind === 'letter') return [{ title: manuscript.subject, body: manuscript.body }];
  return manuscript.sections
    .filter(({ entry, body }) => entry !== undefined || body.trim() !== '')
    .map(({ heading, entry, body }) => ({
      title: entry?.title ?? heading,
      details: entry && entryDetails(entry),
      body,
    }));
}

/** Renders a document as reflowing text. Unlike the page preview, it loads no fonts or code. */
export function ManuscriptText({ manuscript }: Props): ReactElement {
  return (
    <View style={arrange.stack}>
      {getTextSections(manuscript).map(({ title, details, body }, index) => (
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
