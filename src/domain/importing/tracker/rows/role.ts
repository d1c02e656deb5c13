import {
  APPLICATION_LIMITS,
  requirementsSchema,
  roleEntries,
  type Role,
} from '@/types/application.types';
import { filledLines } from '@/utils/text';
import { oneLine, piecesOf, validated } from './cellValues';
import { takeDay } from './milestones';
import type { RowCells } from './rowCells';

const TOO_LONG = 'is too long for its field';

/** Trackers write 0 for an amount that was never given. */
function formatAmount(text: string): string {
  if (!/^\d{1,12}(?:\.0{1,2})?$/.test(text)) return oneLine(text);
  return Number(text) === 0 ? '' : String(Number(text)).replace(/\B(?=(?:\d{3})+$)/g, ',');
}

function takeSalary(cells: RowCells): string | undefined {
  const sources = (
    ['salary', 'salaryFrom', 'salaryTo', 'salaryCurrency', 'salaryPeriod'] as const
  ).map((field) => cells.of(field)[0]);
  const [stated = '', from = '', to = '', currency, period] = sources.map((cell) => cell?.text);
  const [low, high] = [formatAmount(from), formatAmount(to)];
  const ends = low && high ? [...new Set([low, high])].join(' - ') : undefined;
  const range = ends ?? ((low && `from ${low}`) || (high && `up to ${high}`));
  const amount = [stated.trim(), range].filter(Boolean).join(', ');
  const salary = amount && [amount, currency, period].filter(Boolean).join(' ');

  const salaryNote = validated(roleEntries.salaryNote, salary);
  if (salaryNote || !salary) sources.forEach((cell) => cell && cells.place(cell));
  return salaryNote;
}

/** Of an overlong posting the start is kept here, and the whole of it in notes. */
function takePostingText(cells: RowCells): string {
  const limit = APPLICATION_LIMITS.postingText;
  const whole = cells.take(
    'postingText',
    (text) => (text.length > limit ? undefined : text),
    TOO_LONG,
  );
  const [overlong] = cells.of('postingText');
  return whole ?? piecesOf(overlong?.text ?? '', limit)[0] ?? '';
}

function parseRequirements(text: string): string[] | undefined {
  return validated(requirementsSchema, filledLines(text));
}

export function takeRole(cells: RowCells): Role & { postingText: string } {
  return {
    title: cells.take('title', oneLine) ?? '',
    employer: cells.take('employer', oneLine) ?? '',
    location: cells.take(
      'location',
      (text) => validated(roleEntries.location, oneLine(text)),
      TOO_LONG,
    ),
    url: cells.take('url', (text) => validated(roleEntries.url, text), 'isn’t a web address'),
    postingText: takePostingText(cells),
    requirements: cells.take('requirements', parseRequirements, TOO_LONG) ?? [],
    desirableRequirements: cells.take('desirableRequirements', parseRequirements, TOO_LONG),
    deadline: takeDay(cells, 'deadline'),
    salaryNote: takeSalary(cells),
  };
}
