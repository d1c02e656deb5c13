import type { Outcome, Status } from '@/types/application.types';
import type { StatusTerm } from '../vocabulary/statusTerms';

export interface StatusMeaning {
  /** The stage that the application reached. */
  stage?: Status;
  /** `closed` is an ending without a stated reason. */
  ending?: Outcome | 'closed';
  /** People use these terms in more than one sense. */
  isAmbiguous?: boolean;
  /** Says only that nothing is decided, so any other word or date sets the stage. */
  isVague?: boolean;
}

const SAVED = { stage: 'saved' } as const;
const APPLIED = { stage: 'applied' } as const;
const INTERVIEWING = { stage: 'interviewing' } as const;
const OFFER = { stage: 'offer' } as const;
const REJECTED = { ending: 'rejected' } as const;
const WITHDRAWN = { ending: 'withdrawn' } as const;
const NOT_INVITED = { ...APPLIED, ...REJECTED };

/**
 * What terms mean together, in any order and any language. The rules apply from the top, and each
 * consumes its terms. A term that no rule consumes leaves the phrase not wholly understood.
 */
export const STATUS_RULES: [terms: (StatusTerm | StatusTerm[])[], meaning: StatusMeaning][] = [
  [['not', 'yet', 'offer'], INTERVIEWING],
  [['not', 'yet', 'reply'], { ...APPLIED, isVague: true }],
  [['not', 'yet', 'interview'], APPLIED],
  [['not', 'yet', ['applied', 'apply']], SAVED],
  [['not', 'reply'], { ending: 'noReply' }],
  [['not', 'accepted', ['offer', 'offered']], { ...OFFER, ending: 'declined' }],
  [['not', ['offered', 'invited', 'advancing', 'declined'], 'interview'], NOT_INVITED],
  [['not', ['invited', 'advancing', 'selected', 'shortlisted'], 'forInterview'], NOT_INVITED],
  [['not', 'offer'], { ...INTERVIEWING, ...REJECTED }],
  [['not', ['offered', 'invited', 'advancing', 'selected', 'shortlisted']], REJECTED],
  [['not', ['passed', 'accepted', 'hired']], REJECTED],
  [['not', ['interested', 'apply']], WITHDRAWN],
  [
    [
      ['not', 'before'],
      ['interview', 'call'],
    ],
    APPLIED,
  ],
  [['not', 'applied'], SAVED],

  [['elsewhere', ['accepted', 'hired', 'withdrawn'], 'offer'], { ...APPLIED, ...WITHDRAWN }],
  [['elsewhere', ['accepted', 'hired']], WITHDRAWN],
  [['elsewhere', 'closed'], REJECTED],
  [['awaiting', 'offer'], { ...INTERVIEWING, isAmbiguous: true }],
  [['awaiting', 'invited', ['interview', 'forInterview']], APPLIED],
  [['awaiting', 'call'], APPLIED],

  [['declined', ['interview', 'forInterview']], { ...APPLIED, ...WITHDRAWN }],
  [
    [
      ['offered', 'accepted', 'saved', 'passed'],
      ['interview', 'call'],
    ],
    INTERVIEWING,
  ],
  [[['offer', 'offered', 'accepted', 'selected', 'advancing'], 'forInterview'], INTERVIEWING],
  [['advancing', 'interview'], INTERVIEWING],
  [
    [['offer', 'selected', 'revoked', 'closed'], 'interview'],
    { ...INTERVIEWING, isAmbiguous: true },
  ],
  [[['withdrawn', 'revoked'], 'offer'], { ...OFFER, ...REJECTED }],
  [
    [
      ['declined', 'rejected'],
      ['offer', 'offered'],
    ],
    { ...OFFER, ending: 'declined' },
  ],
  [[['declined', 'passed'], 'employer'], REJECTED],
  [['withdrawn', 'employer'], { ending: 'closed' }],
  [[['rejected', 'revoked', 'passed'], 'self'], WITHDRAWN],
  [['declined', 'self'], { ...WITHDRAWN, isAmbiguous: true }],
  [['declined', 'saved'], WITHDRAWN],
  [['revoked', 'application'], WITHDRAWN],
  [['declined', ['application', 'applied']], REJECTED],
  [['accepted', 'application'], { ...APPLIED, isAmbiguous: true }],
  [['saved', 'application'], SAVED],
  [['rejected', 'apply'], { ...SAVED, isAmbiguous: true }],
  [['saved', 'applied'], { ...SAVED, isAmbiguous: true }],

  [['declined'], { ending: 'declined', isAmbiguous: true }],
  [['rejected'], REJECTED],
  [['withdrawn'], WITHDRAWN],
  [['ghosted'], { ending: 'noReply' }],
  [[['accepted', 'hired']], { ending: 'accepted' }],
  [[['closed', 'revoked']], { ending: 'closed' }],
  [[['offer', 'offered', 'selected']], OFFER],
  [[['interview', 'forInterview', 'invited', 'call']], INTERVIEWING],
  [['awaiting', 'reply'], { ...APPLIED, isVague: true }],
  [[['applied', 'application', 'received', 'shortlisted', 'reply']], APPLIED],
  [[['awaiting', 'ongoing']], { ...APPLIED, isVague: true }],
  [['open'], { ...APPLIED, isVague: true, isAmbiguous: true }],
  [[['saved', 'apply', 'interested']], SAVED],
  [[['self', 'employer', 'yet']], {}],
];
