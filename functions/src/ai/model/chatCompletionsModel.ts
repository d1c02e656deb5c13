import * as v from 'valibot';
import { RunError } from './aiModel';
import type { AiModel } from './aiModel';
import { PROMPTS } from './prompts';

interface Settings {
  baseUrl: string;
  modelName: string;
  apiKey: string;
}

const BUSY_STATUSES = [429, 503];

const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      finish_reason: v.nullish(v.string()),
      message: v.object({ content: v.nullish(v.string()), refusal: v.nullish(v.string()) }),
    }),
  ]),
});

function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which must stay out of the logs.
    throw new RunError('unusable', `${what} is not JSON`);
  }
}

function answerIn(responseText: string): unknown {
  const completion = v.safeParse(completionSchema, parseJson(responseText, 'The response'));
  if (!completion.success) throw new RunError('unusable', 'The response is not a chat completion');

  const [{ finish_reason: ending, message }] = completion.output.choices;
  if (message.refusal || ending === 'content_filter') throw new RunError('declined');
  if (ending === 'length') throw new RunError('unusable', 'The answer was cut off');

  // Some models wrap their JSON in a code fence or a sentence, whatever they are asked.
  const content = message.content ?? '';
  return parseJson(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1), 'The answer');
}

/** Any model that is served over the chat-completions protocol. */
export function chatCompletionsModel({ baseUrl, modelName, apiKey }: Settings): AiModel {
  return {
    async answer(brief, signal) {
      const unreachable = (): never => {
        throw signal.aborted
          ? new RunError('timeout')
          : new RunError('modelError', 'The AI service could not be reached');
      };
      const response = await fetch(`${baseUrl.trim().replace(/\/$/, '')}/chat/completions`, {
        method: 'POST',
        signal,
        // A CV goes to the address that the operator set, and nowhere else.
        redirect: 'manual',
        headers: { authorization: `Bearer ${apiKey.trim()}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          model: modelName,
          response_format: { type: 'json_object' },
          messages: [
            { role: 'system', content: PROMPTS[brief.task] },
            { role: 'user', content: JSON.stringify(brief) },
          ],
        }),
      }).catch(unreachable);
      const text = await response.text().catch(unreachable);

      if (response.ok) return answerIn(text);
      throw new RunError(
        BUSY_STATUSES.includes(response.status) ? 'modelBusy' : 'modelError',
        `The AI service answered ${response.status}`,
      );
    },
  };
}
