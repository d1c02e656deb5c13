import { buildSections } from '@/domain/cv/buildSections';
import { draftLetter } from '@/domain/letter/draftLetter';
import { isRemoval, isUnchanged } from '@/domain/tailoring/alignLines';
import { describeLeftOut, describeWarnings } from '@/domain/tailoring/wording';
import { AI_FEATURES } from '@/types/account.types';
import { AI_TIMEOUTS_MS } from '@/types/ai.types';
import type { LineEdit } from '@/types/suggestion.types';
import type { LeftOut } from '@/types/tailoring.types';
import { suggestLetterRewrites } from '../src/ai/jobs/suggestLetterRewrites';
import { suggestRewrites } from '../src/ai/jobs/suggestRewrites';
import { writeHints } from '../src/ai/jobs/writeHints';
import { RunError, type AiModel, type ModelInput } from '../src/ai/model/aiModel';
import { createAskModel, type AskModel } from '../src/ai/model/askModel';
import { CHECK_CONTEXT } from './checkAiCareer';

const TASKS: ModelInput['task'][] = [...AI_FEATURES, 'letter'];

const FORMAT_ADVICE = `If the provider rejects json_schema, set AI_REQUEST_FIELDS to {"response_format":{"type":"json_object"}} or {"response_format":null}.`;

function describeEdit(edit: LineEdit): string[] {
  if (isUnchanged(edit)) return [];
  if (isRemoval(edit)) return edit.originals.map(({ text }) => `removed: ${text}`);
  const findings = edit.findings ?? [];
  const markedTexts = findings.filter(({ kind }) => kind === 'word').map(({ text }) => text);
  return [
    `suggested: ${edit.text}`,
    ...describeWarnings(findings).map((warning) => `  warned: ${warning}`),
    ...(markedTexts.length > 0 ? [`  marked: ${markedTexts.join(', ')}`] : []),
  ];
}

async function runTask(
  askModel: AskModel,
  task: ModelInput['task'],
): Promise<{ lines: string[]; leftOut: LeftOut[] }> {
  if (task === 'assess') {
    const { hints, leftOut } = await writeHints(askModel, CHECK_CONTEXT);
    return {
      leftOut,
      lines: hints.map(({ requirement, hint }) => `hint for "${requirement}": ${hint}`),
    };
  }
  const { profile, evidence, fitRows: rows } = CHECK_CONTEXT;
  const letter = draftLetter({ ...CHECK_CONTEXT, rows, language: 'en-GB' });
  const { suggestions, leftOut } = await (task === 'letter'
    ? suggestLetterRewrites(askModel, CHECK_CONTEXT, letter.lines)
    : suggestRewrites(askModel, CHECK_CONTEXT, buildSections(profile, evidence), task));
  const edits = suggestions.flatMap((suggestion) => suggestion.edits);
  return {
    leftOut,
    lines: [`sections changed: ${suggestions.length}`, ...edits.flatMap(describeEdit)],
  };
}

/** Runs each prompt once, and returns a report. Rejects with the report if any prompt failed. */
export async function checkAi(model: AiModel): Promise<string> {
  const askModel = createAskModel(model, AI_TIMEOUTS_MS.model);
  const report: string[] = [];
  const errors: RunError[] = [];
  for (const task of TASKS) {
    const startTime = performance.now();
    const { lines, leftOut } = await runTask(askModel, task).catch((error: unknown) => {
      if (!(error instanceof RunError)) throw error;
      errors.push(error);
      return { lines: [`failed (${error.failure}): ${error.message}`], leftOut: [] };
    });
    const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
    const details = [...lines, ...leftOut.map((entry) => `dropped: ${describeLeftOut(entry)}`)];
    report.push(
      `${task}: ${seconds} s (the limit is ${AI_TIMEOUTS_MS.model / 1000} s)`,
      ...details.map((line) => `  ${line}`),
    );
  }
  if (errors.some(({ message }) => /status (?:400|422)/.test(message))) report.push(FORMAT_ADVICE);
  if (errors.length > 0) throw new Error(report.join('\n'));
  return report.join('\n');
}
