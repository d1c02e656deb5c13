import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IMPORT_LIMITS } from '@/domain/importing/files/limits';
import type { CareerSource } from '@/hooks/importing/useCareerSource';
import { usePastedCv } from '@/hooks/importing/usePastedCv';
import { arrange } from '@/styles/arrange';
import { countOf } from '@/utils/text';
import { Input } from '../../forms/Input';
import { Accordion } from '../../controls/Accordion';
import { Button } from '../../controls/Button';
import { Row } from '../../controls/Row';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { Panel } from '../../layout/Panel';
import { Screen } from '../../layout/Screen';
import { PickStep } from '../PickStep';

interface Props {
  source: CareerSource;
}

const ACCEPTED_FORMATS = 'A CV as Word, PDF or text, LinkedIn’s data export, or a JSON Resume.';

const LIMITS_TEXT =
  `A file can be up to ${IMPORT_LIMITS.fileMegabytes} MB, and what is opened from a ZIP up to ` +
  `${IMPORT_LIMITS.unpackedMegabytes} MB. A CV can have up to ${IMPORT_LIMITS.cvPages} pages and ` +
  `${countOf(IMPORT_LIMITS.evidenceItems, 'item')}.`;

export function SourceStep({ source }: Props): ReactElement {
  const [text, updateText] = usePastedCv();

  // In the footer, the button and the error stay above the keyboard.
  const pasteFooter = (
    <>
      {source.pasteError !== undefined && <Notice tone="error">{source.pasteError}</Notice>}
      <View style={arrange.actions}>
        <Button
          mode="contained"
          disabled={source.files.reading}
          onPress={() => source.parsePastedText(text)}
        >
          Read this text
        </Button>
      </View>
    </>
  );

  return (
    <Screen title="Import evidence" back="/evidence" footer={text.trim() ? pasteFooter : undefined}>
      <PickStep title="Start from what you have" accepts={ACCEPTED_FORMATS} source={source.files} />
      <Panel title="Or paste your CV" icon="clipboard-text-outline">
        <Input
          label="Text of your CV"
          value={text}
          onChangeText={(newText) => {
            updateText(newText);
            if (source.pasteError) source.resetSource();
          }}
          lines={3}
          maxLines={8}
          autoCorrect={false}
        />
      </Panel>
      <Panel>
        <Row
          icon="pencil-outline"
          tone="primary"
          title="I have no CV yet"
          subtitle="Answer a few questions, and get your first one."
          onPress={() => router.replace('/cvs/first')}
        />
      </Panel>
      <Panel style={arrange.tight}>
        <Accordion title="How do I get LinkedIn’s export?">
          <Muted>
            In LinkedIn’s settings, under Data privacy, ask for a copy of your data. Choose the ZIP
            that it sends you, or the CSV files inside.
          </Muted>
          <Muted>
            Only your profile, contact details, positions, volunteering, projects, education,
            certificates, skills and languages are read. Messages and connections never are.
          </Muted>
        </Accordion>
        <Accordion title="What can’t be imported?">
          <Muted>
            Scans, photos and files with a password can’t be read. Save an old .doc as .docx first.
          </Muted>
          <Muted>{LIMITS_TEXT}</Muted>
        </Accordion>
      </Panel>
    </Screen>
  );
}
