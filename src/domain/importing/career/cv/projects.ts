import type { Career, Finding } from '../career';
import { parseAchievements, parseJobText } from '../jobText';
import { findLeads, formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { isAnnotation } from './annotations';
import { classifyEntryLines, type EntryLine } from './entryLines';
import { isProse, trimMarks } from './pieces';
import { isPlace } from './places';
import { namesOrganisation } from './vocabulary';

interface ProjectEntry {
  header: EntryLine[];
  body: CvLine[];
  sourceLines: CvLine[];
}

const NAME_AND_TEXT = /^([^:.]{3,60}?)(?: ?: | [-–—] )(.{20,})$/;

/** Splits "Rota app: Built a tool for…" into a header and a bullet. */
function splitRunInName(line: EntryLine): [EntryLine, CvLine] | undefined {
  const lead = line.isBold ? findLeads(line).find((text) => line.text.startsWith(text)) : undefined;
  const [name, text] = lead
    ? [lead, line.text.slice(lead.length)].map(trimMarks)
    : (NAME_AND_TEXT.exec(getLineText(line))?.slice(1) ?? []);
  if (!name || !text || (!lead && isProse(name)) || !isProse(text) || isAnnotation(line.text))
    return undefined;
  return [
    { ...line, text: name, isHeader: true, pieces: [name] },
    { text, bullet: true },
  ];
}

function createProject({ header, body, sourceLines }: ProjectEntry): Finding {
  const [title = '', ...details] = header.flatMap(({ pieces }) => pieces);
  const employer = details.find((text) => namesOrganisation(text) && !text.includes(','));
  const location = details.find(isPlace);
  const period = header.find((line) => line.period)?.period;
  const { summary, bullets } = parseJobText(body);
  const otherDetails = details.filter((text) => text !== employer && text !== location);
  return {
    kind: 'experience',
    category: 'project',
    title: trimMarks(title),
    employer: employer ?? '',
    location,
    startDate: period?.start,
    endDate: period?.end,
    current: period?.current ?? false,
    summary: [...otherDetails, summary].filter(Boolean).join('\n'),
    bullets,
    sourceLines: formatSourceLines(sourceLines),
  };
}

/** Each line that is set like the first starts a project. Text under no name is an achievement. */
export function readProjects(sectionLines: readonly CvLine[]): Partial<Career> {
  const isNumbered = sectionLines[0]?.bullet === true && sectionLines.some(({ bullet }) => !bullet);
  const lines = classifyEntryLines(sectionLines, isNumbered);
  const [first] = lines;
  const hasRunInNames = first && !first.period && splitRunInName(first) !== undefined;
  const entries: ProjectEntry[] = [];
  const achievements: Finding[] = [];
  for (const line of lines) {
    const entry = entries.at(-1);
    const model = entry?.header[0] ?? line;
    const isLikeFirst = line.look === model.look && line.bullet === model.bullet;
    const lacksName = entry?.header.every(({ pieces }) => pieces.length === 0);
    const runIn = lacksName || (isLikeFirst && hasRunInNames) ? splitRunInName(line) : undefined;
    const isComplete =
      !entry || entry.body.length > 0 || (line.period && entry.header.some(({ period }) => period));
    const isName = line.isHeader && isLikeFirst && (isComplete ?? line.isEmphasised);

    if (runIn && entry && lacksName) {
      entry.header.push(runIn[0]);
      entry.body.push(runIn[1]);
    } else if (runIn) entries.push({ header: [runIn[0]], body: [runIn[1]], sourceLines: [] });
    else if (isName) entries.push({ header: [line], body: [], sourceLines: [] });
    else if (!entry) achievements.push(...parseAchievements(getLineText(line)));
    else if (line.isHeader && (entry.body.length === 0 || line.period)) entry.header.push(line);
    else entry.body.push(line);
    entries.at(-1)?.sourceLines.push(line);
  }
  return { findings: [...achievements, ...entries.map(createProject)] };
}
