import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { addAiSuggestions, type FitRow } from '../../domain/fit/assessFit';
import type { AnswerQueue } from '../../hooks/fit/useAnswerQueue';
import { useRowLimit } from '../../hooks/useRowLimit';
import { useAiHints } from '../../hooks/tailoring/useAiHints';
import { space } from '../../styles/metrics';
import type { Application } from '../../types/application.types';
import { Accordion } from '../controls/Accordion';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { RefineHintsButton } from '../tailoring/RefineHintsButton';
import { FitListRow } from './FitListRow';

interface Props {
  application: Application;
  rows: readonly FitRow[];
  queue: AnswerQueue;
  contentRef: Ref<View>;
  /** Receives the view that `queue.scrollRequest` names. */
  targetRef: Ref<View>;
}

export function FitResults({
  application,
  rows,
  queue,
  contentRef,
  targetRef,
}: Props): ReactElement {
  const { pendingRows, answeredRows, unansweredCount, openRequirement, scrollRequest } = queue;
  const aiHints = useAiHints(application.id, rows);
  const rowLimit = useRowLimit(rows.length);
  const isFinished = unansweredCount === 0 && openRequirement === undefined;

  const renderList = (title: string, listRows: readonly FitRow[]): ReactElement => (
    <View role="list" aria-label={title} style={styles.list}>
      {listRows.slice(0, scrollRequest ? Infinity : rowLimit).map((row) => (
        <FitListRow
          key={row.requirement}
          ref={
            !isFinished && row.requirement === scrollRequest?.requirement ? targetRef : undefined
          }
          application={application}
          row={addAiSuggestions(row, aiHints.hints.get(row.requirement)?.support ?? [])}
          aiHint={aiHints.hints.get(row.requirement)?.hint}
          isOpen={row.requirement === openRequirement}
          onToggle={() => queue.toggleRow(row)}
        />
      ))}
    </View>
  );

  return (
    <View ref={contentRef} collapsable={false} style={styles.content}>
      {unansweredCount > 0 ? (
        <View style={styles.section}>
          <View>
            <Heading aria-live="polite">{`To answer (${unansweredCount})`}</Heading>
            <Muted variant="bodySmall">
              Confirm what shows each one. Your CV, letter and interview notes use your answers.
            </Muted>
          </View>
          {renderList('To answer', pendingRows)}
        </View>
      ) : (
        <View ref={isFinished ? targetRef : undefined} collapsable={false} tabIndex={-1}>
          <Notice tone="success" title="Every requirement has your answer">
            Your CV, letter and interview notes now use them.
          </Notice>
        </View>
      )}
      <RefineHintsButton aiHints={aiHints} />
      {answeredRows.length > 0 && (
        <View style={styles.section}>
          <Heading>Answered</Heading>
          {renderList('Answered', answeredRows)}
        </View>
      )}
      <Accordion title="How the labels are worked out">
        <Muted>
          A requirement is covered when it names one of your skills or tools, or shares two keywords
          with your evidence. With one keyword it is partial. Capitals, accents and plurals make no
          difference, and filler such as “strong” or “experience” is ignored.
        </Muted>
        <Muted>
          The labels compare words, not meaning, so covered does not mean qualified. “May be
          related” also looks for synonyms, acronyms, degree levels and what you confirmed for other
          roles. Your answer never changes a label, but it counts first everywhere else.
        </Muted>
      </Accordion>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  section: { gap: space.sm },
  list: { gap: space.xs },
});
