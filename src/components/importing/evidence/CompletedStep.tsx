import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CareerPreview } from '../../../domain/importing/career/preview/careerPreview';
import {
  countSelectedItems,
  describeSelection,
} from '../../../domain/importing/career/preview/previewGroups';
import { arrange } from '../../../styles/arrange';
import { countOf } from '../../../utils/text';
import { Button } from '../../layout/Button';
import { Notice } from '../../layout/Notice';
import { Panel } from '../../layout/Panel';
import { Row } from '../../layout/Row';
import { Screen } from '../../layout/Screen';

interface Props {
  preview: CareerPreview;
}

export function CompletedStep({ preview }: Props): ReactElement {
  return (
    <Screen
      title="Import finished"
      back="/evidence"
      footer={
        <View style={arrange.actions}>
          <Button onPress={() => router.dismissTo('/evidence')}>See evidence</Button>
          <Button mode="contained" onPress={() => router.dismissTo('/cvs/new')}>
            Build a CV
          </Button>
        </View>
      }
    >
      <Notice
        tone="success"
        announce
        title={`${countOf(countSelectedItems(preview), 'item')} imported`}
      >
        {describeSelection(preview).join('\n')}
      </Notice>
      <Panel title="What next?">
        <Row
          icon="briefcase-plus-outline"
          tone="primary"
          title="Add a role"
          subtitle="Paste a posting to see how your evidence fits, and tailor a CV for it."
          onPress={() => router.replace('/applications/new')}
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
