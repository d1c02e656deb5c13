import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportResult } from '@/hooks/importing/useCareerPreview';
import { arrange } from '@/styles/arrange';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
import { Panel } from '../../layout/Panel';
import { Row } from '../../controls/Row';
import { Screen } from '../../layout/Screen';

interface Props {
  result: ImportResult;
}

export function CompletedStep({ result: { itemCount, labels, firstCvId } }: Props): ReactElement {
  // Set if the import was opened from that application's tailor setup.
  const { applicationId } = useLocalSearchParams<{ applicationId?: string }>();
  const openTailoring = (): void => {
    if (applicationId) router.dismissTo(`/applications/${applicationId}/tailor`);
    else router.replace('/applications/new?next=tailor');
  };
  return (
    <Screen
      title="Import finished"
      back="/evidence"
      footer={
        <View style={arrange.actions}>
          <Button onPress={() => router.dismissTo('/evidence')}>See evidence</Button>
          <Button mode="contained" onPress={openTailoring}>
            {applicationId ? 'Continue tailoring' : 'Tailor for a role'}
          </Button>
        </View>
      }
    >
      <Notice tone="success" announce title={`${countOf(itemCount, 'item')} imported`}>
        {labels.join('\n')}
      </Notice>
      <Panel title="What next?">
        <Row
          icon="file-document-outline"
          tone="primary"
          title={firstCvId ? 'Open your first CV' : 'Build a CV'}
          subtitle={
            firstCvId
              ? 'It is ready, in the order of the CV that you imported.'
              : 'A general one, for when you have no role in mind yet.'
          }
          onPress={() => router.dismissTo(`/cvs/${firstCvId ?? 'new'}`)}
        />
        <Row
          icon="table-arrow-down"
          tone="primary"
          title="Import your applications"
          subtitle="From a spreadsheet, Teal, Huntr, Simplify, Notion or LinkedIn."
          onPress={() => router.replace('/import/applications')}
        />
      </Panel>
    </Screen>
  );
}
