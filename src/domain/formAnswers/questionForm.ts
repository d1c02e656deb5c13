import * as v from 'valibot';
import { orAbsent } from '../../types/fields.types';
import {
  FORM_ANSWER_LIMITS,
  formAnswerSchema,
  LENGTH_UNITS,
  type FormAnswer,
} from '../../types/formAnswer.types';
import { formatCount } from '../../utils/text';

type QuestionFields = Pick<FormAnswer, 'question' | 'limit'>;

const INVALID_LIMIT = `Enter a whole number from 1 to ${formatCount(FORM_ANSWER_LIMITS.characters)}.`;

const countSchema = v.pipe(
  v.string(),
  v.regex(/^\d+(?:[,. ]\d{3})?$/, INVALID_LIMIT),
  v.transform((text) => Number(text.replace(/\D/, ''))),
  v.minValue(1, INVALID_LIMIT),
  v.maxValue(FORM_ANSWER_LIMITS.characters, INVALID_LIMIT),
);

export const questionFormSchema = v.pipe(
  v.object({
    question: formAnswerSchema.entries.question,
    limit: orAbsent(countSchema),
    unit: v.picklist(LENGTH_UNITS),
  }),
  v.transform(({ question, limit, unit }): QuestionFields => ({
    question,
    limit: limit === undefined ? undefined : { count: limit, unit },
  })),
);
type QuestionValues = v.InferInput<typeof questionFormSchema>;

export function getQuestionValues(answer: QuestionFields | undefined): QuestionValues {
  return {
    question: answer?.question ?? '',
    limit: answer?.limit?.count.toString() ?? '',
    unit: answer?.limit?.unit ?? 'words',
  };
}
