import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { findSuitedAnswers, type EarlierAnswer } from '../../domain/formAnswers/earlierAnswers';
import { findSuitedEvidence, listOtherAchievements } from '../../domain/formAnswers/suitedEvidence';
import { arrange } from '../../styles/arrange';
import type { Evidence } from '../../types/evidence.types';
import { Accordion } from '../controls/Accordion';
import { FirstFew } from '../evidence/FirstFew';
import { Panel } from '../layout/Panel';
import { InsertableEvidence, type InsertTarget } from '../letter/InsertableEvidence';
import { NoAchievements } from '../letter/NoAchievements';
import { OtherAchievements } from '../letter/OtherAchievements';
import { EarlierAnswerRow } from './EarlierAnswerRow';

interface Props extends InsertTarget {
  question: string;
  earlierAnswers: readonly EarlierAnswer[];
  rows: readonly FitRow[];
  evidence: readonly Evidence[];
  onInsertAnswer: (earlier: EarlierAnswer) => void;
}

/** What the user has written or recorded that suits `question`, and then the rest. */
export const AnswerSuggestions = memo(function AnswerSuggestions({
  question,
  earlierAnswers,
  rows,
  evidence,
  onInsertAnswer,
  ...insertProps
}: Props): ReactElement {
  const suitedAnswers = useMemo(
    () => findSuitedAnswers(question, earlierAnswers),
    [question, earlierAnswers],
  );
  const otherAnswers = earlierAnswers.filter((answer) => !suitedAnswers.includes(answer));
  const suitedItems = useMemo(
    () => findSuitedEvidence(question, rows, evidence),
    [question, rows, evidence],
  );
  const otherItems = useMemo(
    () => listOtherAchievements(suitedItems, rows, evidence),
    [suitedItems, rows, evidence],
  );

  const renderAnswers = (answers: readonly EarlierAnswer[]): ReactElement => (
    <FirstFew items={answers} count={2} style={arrange.tight}>
      {(answer) => (
        <EarlierAnswerRow
          key={answer.key}
          answer={answer}
          lines={insertProps.lines}
          onInsert={() => onInsertAnswer(answer)}
        />
      )}
    </FirstFew>
  );

  return (
    <>
      {suitedAnswers.length > 0 && (
        <Panel title="Earlier answers that suit it" icon="history">
          {renderAnswers(suitedAnswers)}
        </Panel>
      )}
      {suitedItems.length > 0 && (
        <Panel title="Evidence that suits it" icon="text-search">
          <View style={arrange.tight}>
            {suitedItems.map((item) => (
              <InsertableEvidence key={item.id} item={item} {...insertProps} />
            ))}
          </View>
        </Panel>
      )}
      <OtherAchievements
        title={suitedItems.length > 0 ? undefined : 'Your achievements'}
        items={otherItems}
        {...insertProps}
      />
      {suitedItems.length + otherItems.length === 0 && <NoAchievements />}
      {otherAnswers.length > 0 && (
        <Panel>
          <Accordion title="Your answers to other questions">
            {renderAnswers(otherAnswers)}
          </Accordion>
        </Panel>
      )}
    </>
  );
});
