import { getLineSources } from '../../src/domain/cv/wording';
import { assignStableIds } from '../../src/domain/lines/lineIds';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import type { FormAnswer } from '../../src/types/formAnswer.types';
import type { Line } from '../../src/types/line.types';
import type { Change } from '../../src/types/records.types';
import { ANALYST_EVIDENCE } from './analystCareer';

function buildLines(text: string, evidenceId?: string): Line[] {
  const sources = ANALYST_EVIDENCE.filter(({ id }) => id === evidenceId).flatMap(getLineSources);
  return assignStableIds('answer', [{ text, sources }]);
}

const ANSWERS_BY_APPLICATION_ID: Record<string, FormAnswer[]> = {
  fabrikam: [
    {
      id: 'motivation',
      question: 'Why do you want to work at Fabrikam Energy?',
      limit: { count: 500, unit: 'characters' },
      lines: buildLines(
        'Forecasting is the part of my work that I enjoy most, and I would like to do it where it matters. That is why I want to join Fabrikam Energy. Fabrikam’s planning team is the one that I would learn most from.',
      ),
    },
    {
      id: 'training',
      question: 'Tell us about a time when you trained or coached colleagues.',
      limit: { count: 150, unit: 'words' },
      lines: buildLines(
        'At Contoso Freight, every question about a depot came to me. I trained 25 depot supervisors to answer their own questions with pivot tables, using their own figures as the exercises.',
        'contoso-3',
      ),
    },
  ],
  tailspin: [
    {
      id: 'coaching',
      question: 'Describe how you have coached colleagues.',
      limit: { count: 200, unit: 'words' },
      lines: [],
    },
  ],
};

export function buildFormAnswerChanges(): Change[] {
  return Object.entries(ANSWERS_BY_APPLICATION_ID).map(([id, answers]) =>
    insertRecord(collections.formAnswers, createRecord(id, { answers })),
  );
}
