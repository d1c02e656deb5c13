import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { explainAiProblem } from '../../domain/tailoring/aiProblems';
import { useTailorSetup, type SetupRecords } from '../../hooks/tailoring/useTailorSetup';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Screen } from '../layout/Screen';
import { StartWithCvNotice } from '../onboarding/StartWithCvNotice';
import { AiButton } from './AiButton';
import { ApplicationRun } from './ApplicationRun';
import { ConsentSheet } from './ConsentSheet';
import { MethodPanel } from './MethodPanel';
import { ReviewLink } from './ReviewLink';
import { SourcePanel } from './SourcePanel';

interface Props {
  records: SetupRecords;
}

export function TailorSetupForm({ records }: Props): ReactElement {
  const { id, title, employer, requirements } = records.application;
  const { source, sources, linkedCv, method, ...setup } = useTailorSetup(records);
  const [isConsentSheetOpen, setConsentSheetOpen] = useState(setup.needsConsent);

  const submitProps = {
    mode: 'contained',
    onPress: setup.startTailoring,
    loading: setup.saving,
    disabled: setup.blocked || setup.sizeError !== undefined || setup.pendingRun !== undefined,
  } as const;
  const footer = (
    <View style={arrange.row}>
      <Muted style={arrange.fill}>{method === 'manual' ? 'Uses no run' : 'Uses 1 run'}</Muted>
      {method === 'manual' ? (
        <Button icon="pencil-outline" {...submitProps}>
          Tailor by hand
        </Button>
      ) : (
        <AiButton {...submitProps}>Get suggestions</AiButton>
      )}
    </View>
  );

  return (
    <Screen
      title="Tailor CV"
      subtitle={`${title} · ${employer}`}
      back={`/applications/${id}`}
      footer={footer}
    >
      {setup.pendingRun ? (
        <ApplicationRun run={setup.pendingRun} />
      ) : (
        linkedCv && <ReviewLink cvId={linkedCv.id} />
      )}
      {setup.failure && setup.failure !== 'cancelled' && (
        <Notice title="The last run gave no suggestions" announce>
          {explainAiProblem({ reason: setup.failure })}
        </Notice>
      )}
      {setup.isSourceEmpty && (
        <StartWithCvNotice applicationId={id}>
          A tailored CV is made from your evidence, and you have none yet.
        </StartWithCvNotice>
      )}
      {setup.sizeError !== undefined && (
        <Notice
          tone="warning"
          title="Your evidence is too long for one CV"
          action={<Button onPress={() => router.push('/cvs/new')}>Build a base CV</Button>}
        >
          {setup.sizeError}
        </Notice>
      )}
      {requirements.length === 0 && !setup.isSourceEmpty && (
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
      <MethodPanel
        allowance={records.allowance}
        modes={setup.modes}
        method={method}
        onSelect={setup.selectMethod}
      />
      <SourcePanel
        sources={sources}
        source={source}
        linkedCv={linkedCv}
        onSelect={setup.selectSource}
      />
      {isConsentSheetOpen && setup.needsConsent && (
        <ConsentSheet onClose={() => setConsentSheetOpen(false)} />
      )}
    </Screen>
  );
}
