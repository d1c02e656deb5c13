import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { EvidenceForm } from '../../domain/evidence/evidenceForm';
import { readForm } from '../../domain/evidence/readForm';
import { assessFit } from '../../domain/fit/assessFit';
import { matchWithEntry } from '../../domain/fit/matchWithEntry';
import { arrange } from '../../styles/arrange';
import { CoverageTag } from '../fit/CoverageTag';
import { MatchedText } from '../fit/MatchedText';
import { Muted } from '../layout/Muted';
import { Panel } from '../layout/Panel';
import type { InputsProps } from './inputs.types';

interface Props extends InputsProps {
  requirement: string;
}

/** The requirement that the form answers. Its label and highlights follow the typing. */
export function RequirementInView({
  form: { control },
  evidence,
  requirement,
}: Props): ReactElement {
  const related = useMemo(
    () =>
      assessFit([requirement], evidence).flatMap(({ hits }) =>
        hits.map(({ passage }) => passage.item),
      ),
    [requirement, evidence],
  );
  const entry = useWatch({
    control,
    compute: (values: EvidenceForm) => readForm(values, { others: [], isNew: true }).entry,
  });
  const { coverage, matchedWords } = matchWithEntry(requirement, related, entry);
  return (
    <Panel title="The role asks for" icon="format-list-checks">
      <MatchedText text={requirement} words={matchedWords} />
      <View aria-live="polite" style={arrange.wrap}>
        <CoverageTag coverage={coverage} />
        <Muted variant="bodySmall">Add only what is true of you.</Muted>
      </View>
    </Panel>
  );
}
