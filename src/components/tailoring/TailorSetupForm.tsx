import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTailorSetup, type SetupRecords } from '../../hooks/tailoring/useTailorSetup';
import { arrange } from '../../styles/arrange';
import { Button } from '../layout/Button';
import { EmptyState } from '../layout/EmptyState';
import { Muted } from '../layout/Muted';
import { Notice } from '../layout/Notice';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { AiButton } from './AiButton';
import { ConsentSheet } from './ConsentSheet';
import { MethodPanel } from './MethodPanel';
import { RadioList } from './RadioList';
import { ReviewLink } from './ReviewLink';

interface Props {
  records: SetupRecords;
}

export function TailorSetupForm({ records }: Props): ReactElement {
  const { id, title, employer, requirements } = records.application;
  const { source, sources, method, ...setup } = useTailorSetup(records);
  const [askingConsent, setAskingConsent] = useState(setup.needsConsent);
  const header = {
    title: 'Tailor CV',
    subtitle: `${title} · ${employer}`,
    back: `/applications/${id}`,
  };

  if (!source) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="file-document-edit-outline"
          title="Nothing to tailor yet"
          message="A tailored CV is made from your evidence, so add that first."
        >
          <Button mode="contained" onPress={() => router.push('/import/evidence')}>
            Import a CV
          </Button>
          <Button onPress={() => router.push('/evidence/new?kind=experience')}>Add a job</Button>
        </EmptyState>
      </Screen>
    );
  }

  const linked = sources.find(({ cv }) => cv?.kind === 'tailored')?.cv;
  const start = {
    mode: 'contained',
    onPress: setup.begin,
    loading: setup.saving,
    disabled: setup.blocked,
  } as const;
  const footer = (
    <View style={arrange.actions}>
      <Muted>{method === 'hand' ? 'Uses no run' : 'Uses 1 run'}</Muted>
      {method === 'hand' ? (
        <Button icon="pencil-outline" {...start}>
          Tailor by hand
        </Button>
      ) : (
        <AiButton {...start}>Get suggestions</AiButton>
      )}
    </View>
  );

  return (
    <Screen {...header} footer={footer}>
      {linked && <ReviewLink cvId={linked.id} />}
      {requirements.length === 0 && (
        <Notice
          tone="info"
          action={
            <Button onPress={() => router.push(`/applications/${id}/edit`)}>
              Add requirements
            </Button>
          }
        >
          This role has no requirements yet. Tailoring works best with them.
        </Notice>
      )}
      <MethodPanel allowance={records.allowance} method={method} onChoose={setup.chooseMethod} />
      <Panel title="Start from">
        <RadioList
          label="Start from"
          options={sources}
          chosen={source.value}
          onChoose={setup.chooseSource}
        />
        {source.cv?.kind === 'base' && (
          <Muted>You work on a copy, so the base CV does not change.</Muted>
        )}
        {linked && source.cv !== linked && (
          <Muted>{`The new CV becomes this role’s. “${linked.name}” stays in your CVs.`}</Muted>
        )}
      </Panel>
      {askingConsent && setup.needsConsent && (
        <ConsentSheet onClose={() => setAskingConsent(false)} />
      )}
    </Screen>
  );
}
