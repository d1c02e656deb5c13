import { buildAnswerChange } from '../../domain/fit/answers';
import type { Gap } from '../../domain/fit/commonGaps';
import type { Evidence } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { useSave } from '../useSave';
import { useFitAnswers } from './useFitAnswers';

interface GapActions {
  /** Confirms `item` for every requirement that asks for the gap's term. */
  confirmItem: (item: Evidence) => void;
  isDisabled: boolean;
}

export function useGapActions({ askedBy }: Gap): GapActions {
  const answerRecords = useFitAnswers().value;
  const { save, blocked } = useSave();
  const confirmItem = ({ id }: Evidence): void => {
    if (!answerRecords) return;
    const changes = askedBy.map((source) =>
      buildAnswerChange({ ...source, answerRecords }, { evidenceIds: [id], decision: 'confirmed' }),
    );
    void save(changes, { undoMessage: `Confirmed for ${countOf(askedBy.length, 'role')}.` });
  };
  return { confirmItem, isDisabled: blocked || !answerRecords };
}
