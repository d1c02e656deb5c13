import type { ReactElement } from 'react';
import { IMPORT_LIMITS } from '@/domain/importing/files/limits';
import { countOf } from '@/utils/text';
import { Accordion } from '../../controls/Accordion';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';

const HELP_TOPICS = [
  {
    question: 'What should my spreadsheet look like?',
    answer:
      'As it is. It needs a row of headings, such as Company, Job title and Status, and a row for each application. You check everything before it is saved, and a column that has no field here goes into a note. ' +
      `A file can hold up to ${countOf(IMPORT_LIMITS.rows, 'row')} and ${IMPORT_LIMITS.fileMegabytes} MB.`,
  },
  {
    question: 'Mine is in Google Sheets or another app',
    answer:
      'In Google Sheets or Numbers, download it as Excel, which keeps its links. In Teal, Huntr, Simplify or Notion, export your jobs and choose the CSV or ZIP as it arrives.',
  },
  {
    question: 'Can I import the same sheet again?',
    answer:
      'Yes. New rows are added, and where a row has changed you choose what to update. Nothing is added twice or removed.',
  },
  {
    question: 'I applied through LinkedIn',
    answer:
      'In LinkedIn’s settings, under Data privacy, ask for the larger copy of your data, and choose the ZIP that it sends you. Only your job applications and saved jobs are opened.',
  },
];

export function TrackerHelp(): ReactElement {
  return (
    <Panel>
      {HELP_TOPICS.map(({ question, answer }) => (
        <Accordion key={question} title={question}>
          <Muted>{answer}</Muted>
        </Accordion>
      ))}
    </Panel>
  );
}
