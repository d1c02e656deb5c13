import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useStoredAssessment } from '../../hooks/fit/useStoredAssessment';
import { useAiHints } from '../../hooks/tailoring/useAiHints';
import { arrange } from '../../styles/arrange';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { COVERAGES } from '../../types/fit.types';
import { Accordion } from '../layout/Accordion';
import { Heading } from '../layout/Heading';
import { Muted } from '../layout/Muted';
import { RefineHintsButton } from '../tailoring/RefineHintsButton';
import { CoverageTag } from './CoverageTag';
import { FitCard } from './FitCard';

interface Props {
  application: Application;
  evidence: readonly Evidence[];
}

export function FitResults({ application, evidence }: Props): ReactElement {
  const rows = useFitRows(application, evidence);
  const earlier = useStoredAssessment(application.id, rows);
  const aiHints = useAiHints(application.id, rows);
  const groups = COVERAGES.map((coverage) => ({
    coverage,
    members: rows.filter((row) => row.coverage === coverage),
  }));
  return (
    <>
      <View style={arrange.wrap}>
        {groups.map(({ coverage, members }) => (
          <CoverageTag key={coverage} coverage={coverage} count={members.length} />
        ))}
      </View>
      <RefineHintsButton aiHints={aiHints} />
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ coverage, members }) => (
          <View key={coverage} style={arrange.stack}>
            <Heading>{`${COVERAGE_LABELS[coverage]} (${members.length})`}</Heading>
            <View role="list" aria-label={COVERAGE_LABELS[coverage]} style={arrange.stack}>
              {members.map((row) => (
                <FitCard
                  key={rows.indexOf(row)}
                  row={row}
                  aiHint={aiHints.hints.get(row.requirement)}
                  was={earlier.find(({ requirement }) => requirement === row.requirement)?.coverage}
                />
              ))}
            </View>
          </View>
        ))}
      <Accordion title="How the labels are worked out">
        <Muted>
          A requirement is covered when it names one of your skills or tools, or shares two keywords
          with your evidence. With one keyword it is partial. Capitals, accents and plurals make no
          difference, and filler such as “strong” or “experience” is ignored.
        </Muted>
        <Muted>
          The rule compares words, not meaning. Covered does not mean qualified, so read the matches
          yourself.
        </Muted>
      </Accordion>
    </>
  );
}
