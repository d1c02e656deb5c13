import * as v from 'valibot';
import { RunError } from './aiModel';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Of an array of parts, only those of type `text` are the answer. The others hold reasoning. */
const contentSchema = v.union([
  v.string(),
  v.pipe(
    v.array(v.object({ type: v.string(), text: v.nullish(v.string()) })),
    v.transform((parts) => parts.map(({ type, text }) => (type === 'text' ? text : '')).join('')),
  ),
]);

const completionSchema = v.pipe(
  jsonSchema,
  v.object({
    choices: v.tuple([
      v.object({
        finish_reason: v.nullish(v.string()),
        message: v.object({
          content: v.nullish(contentSchema, ''),
          refusal: v.nullish(v.string()),
        }),
      }),
    ]),
  }),
);

/**
 * Parses the last JSON object that starts with `listName`. Reasoning, which may hold braces or a
 * draft, can precede it, and a code fence or a remark can follow it.
 */
function extractAnswer(content: string, listName: string): unknown {
  const text = content.replace(/^.*<\/think(?:ing)?>/s, '');
  const start = [...text.matchAll(new RegExp(String.raw`\{\s*"${listName}"\s*:`, 'g'))].at(-1);
  const tail = text.slice(start?.index ?? text.indexOf('{'));
  let depth = 0;
  for (const { 0: token, index } of tail.matchAll(/"(?:[^"\\]|\\.)*"|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (depth > 0) continue;
    const answer = v.safeParse(jsonSchema, tail.slice(0, index + 1));
    if (answer.success) return answer.output;
    break;
  }
  throw new RunError('unusable', 'The message content holds no valid JSON object');
}

/** Returns the JSON answer in a chat completion. `listName` is that object's first key. */
export function parseCompletion(responseText: string, listName: string): unknown {
  const completion = v.safeParse(completionSchema, responseText);
  if (!completion.success)
    throw new RunError('modelError', 'The response is not a chat completion');

  const [{ finish_reason: finishReason, message }] = completion.output.choices;
  if (message.refusal || finishReason === 'content_filter') throw new RunError('declined');
  if (finishReason === 'length') throw new RunError('unusable', 'finish_reason is "length"');
  return extractAnswer(message.content, listName);
}
