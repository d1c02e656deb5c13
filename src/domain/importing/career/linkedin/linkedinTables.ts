import type { ExperienceCategory } from '@/types/evidence.types';
import type { Career } from '../career';
import { splitField } from '../cv/degrees';
import { parseJobDates, parseDateField } from '../cv/periods';
import { parseJobDescription } from '../jobText';
import { createLanguage } from '../createLanguage';

type CellReader = (column: string) => string;

export interface LinkedinTable {
  /** The columns that tell this file from the others, whatever it has been renamed. */
  columns: string[];
  /** Set where those columns are so common that no other may stand beside them. */
  allColumns?: string[];
  readRow: (cell: CellReader, fileName: string) => Partial<Career>;
}

/** The only members of LinkedIn's ZIP that are opened. Others hold messages and other people's details. */
export const LINKEDIN_MEMBER =
  /^(?:Profile|Email Addresses|PhoneNumbers|Positions|Education|Certifications|Skills|Languages|Projects|Volunteering)\.csv$/i;

function readExperience(cell: CellReader, category?: ExperienceCategory): Partial<Career> {
  return {
    findings: [
      {
        kind: 'experience',
        category,
        employer: cell('Company Name'),
        title: cell('Title') || cell('Role'),
        location: cell('Location'),
        ...parseJobDates(cell('Started On'), cell('Finished On')),
        ...parseJobDescription(cell('Description')),
      },
    ],
  };
}

export const LINKEDIN_TABLES: LinkedinTable[] = [
  {
    columns: ['First Name', 'Last Name', 'Headline'],
    readRow: (cell) => ({
      profile: {
        name: `${cell('First Name')} ${cell('Last Name')}`.trim(),
        headline: cell('Headline'),
        summary: cell('Summary'),
        location: cell('Geo Location'),
        // As in "[PORTFOLIO:https://…,BLOG:…]".
        links: cell('Websites')
          .split(/[[\],]/)
          .map((site) => site.trim().replace(/^[^:/]*:(?!\/\/)/, ''))
          .filter(Boolean),
      },
    }),
  },
  {
    columns: ['Email Address', 'Primary'],
    readRow: (cell) =>
      /^(yes|true)$/i.test(cell('Primary'))
        ? { profile: { email: cell('Email Address') } }
        : { unplaced: [cell('Email Address')] },
  },
  {
    columns: ['Number'],
    allColumns: ['Extension', 'Number', 'Type'],
    readRow: (cell) => ({ profile: { phone: cell('Number') } }),
  },
  {
    columns: ['Company Name', 'Title', 'Started On'],
    readRow: (cell) => readExperience(cell),
  },
  {
    columns: ['Company Name', 'Role', 'Cause'],
    readRow: (cell) => readExperience(cell, 'volunteering'),
  },
  {
    columns: ['Title', 'Url', 'Started On'],
    readRow: (cell) => ({
      ...readExperience(cell, 'project'),
      unplaced: [cell('Url') && `${cell('Title')}: ${cell('Url')}`],
    }),
  },
  {
    columns: ['School Name', 'Degree Name'],
    readRow: (cell) => ({
      findings: [
        {
          kind: 'education',
          institution: cell('School Name'),
          ...splitField(cell('Degree Name')),
          startDate: parseDateField(cell('Start Date')),
          endDate: parseDateField(cell('End Date')),
        },
      ],
      unplaced: [cell('Notes'), cell('Activities')].map(
        (text) => text && `${cell('School Name')}: ${text}`,
      ),
    }),
  },
  {
    columns: ['Name', 'Authority'],
    // "Started On" is when it was issued, and "Finished On" when it expires.
    readRow: (cell) => ({
      findings: [
        {
          kind: 'course',
          name: cell('Name'),
          provider: cell('Authority'),
          completedDate: parseDateField(cell('Started On')),
        },
      ],
    }),
  },
  {
    columns: ['Name'],
    allColumns: ['Name', 'Proficiency'],
    readRow: (cell, fileName) => ({
      findings: [
        cell('Proficiency') || /languages/i.test(fileName)
          ? createLanguage(cell('Name'), cell('Proficiency'))
          : { kind: 'skill', name: cell('Name') },
      ],
    }),
  },
];
