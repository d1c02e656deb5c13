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
  /** Vague, and does not say that the application was sent either. */
  mayBeUnsent?: boolean;
}

const SAVED = { stage: 'saved' } as const;
const APPLIED = { stage: 'applied' } as const;
const INTERVIEWING = { stage: 'interviewing' } as const;
const OFFER = { stage: 'offer' } as const;
const REJECTED = { ending: 'rejected' } as const;
const WITHDRAWN = { ending: 'withdrawn' } as const;
const NOT_INVITED = { ...APPLIED, ...REJECTED };
const AWAITING_REPLY = { ...APPLIED, isVague: true };
const PENDING = { ...AWAITING_REPLY, mayBeUnsent: true };

const OFFER_NOUNS: StatusTerm[] = ['offer', 'offerOrPosting'];
const OFFER_TERMS: StatusTerm[] = [...OFFER_NOUNS, 'offered'];
const APPLICATION_NOUNS: StatusTerm[] = ['application', 'document'];

/**
 * What terms mean together, in any order and any language. The rules apply from the top, and each
 * consumes its terms. A term that no rule consumes leaves the phrase not wholly understood.
 */
export const STATUS_RULES: [terms: (StatusTerm | StatusTerm[])[], meaning: StatusMeaning][] = [
  [['not', 'yet', OFFER_NOUNS], INTERVIEWING],
  [['not', 'yet', 'reply'], AWAITING_REPLY],
  [['not', 'yet', 'interview'], APPLIED],
  [['not', 'yet', ['applied', 'apply']], SAVED],
  [['not', 'reply', 'rejected'], REJECTED],
  [['not', 'reply'], { ending: 'noReply' }],
  [['not', 'accepted', OFFER_TERMS], { ...OFFER, ending: 'declined' }],
  [['not', ['offered', 'invited', 'advancing', 'declined'], 'interview'], NOT_INVITED],
  [['not', ['invited', 'advancing', 'selected', 'shortlisted'], 'forInterview'], NOT_INVITED],
  [['not', OFFER_NOUNS], { ...INTERVIEWING, ...REJECTED }],
  [['not', ['offered', 'invited', 'advancing', 'selected', 'shortlisted']], REJECTED],
  [['not', ['passed', 'accepted', 'hired']], REJECTED],
  // `Not a fit` is the applicant's verdict as often as the employer's.
  [['not', 'suitable'], { ending: 'closed' }],
  [['not', ['interested', 'apply']], WITHDRAWN],
  [
    [
      ['not', 'before'],
      ['interview', 'call'],
    ],
    APPLIED,
  ],
  [['not', ['applied', 'done']], SAVED],
  [['not', 'yet'], PENDING],

  [['elsewhere', ['accepted', 'hired', 'withdrawn'], OFFER_NOUNS], { ...APPLIED, ...WITHDRAWN }],
  [['elsewhere', ['accepted', 'hired']], WITHDRAWN],
  [['elsewhere', 'closed'], REJECTED],
  [['awaiting', OFFER_NOUNS], { ...INTERVIEWING, isAmbiguous: true }],
  [['awaiting', 'invited', ['interview', 'forInterview']], APPLIED],
  [['awaiting', 'call'], APPLIED],
  [['applied', ['call', 'offerOrPosting']], { ...APPLIED, isAmbiguous: true }],

  [['declined', ['interview', 'forInterview', 'invited']], { ...APPLIED, ...WITHDRAWN }],
  [
    [
      ['offered', 'accepted', 'saved', 'passed'],
      ['interview', 'call', 'invited'],
    ],
    INTERVIEWING,
  ],
  [[[...OFFER_TERMS, 'accepted', 'selected', 'advancing'], 'forInterview'], INTERVIEWING],
  [['advancing', 'interview'], INTERVIEWING],
  [
    [[...OFFER_NOUNS, 'selected', 'revoked', 'calledOff', 'closed'], 'interview'],
    { ...INTERVIEWING, isAmbiguous: true },
  ],
  [[['withdrawn', 'revoked'], 'offer'], { ...OFFER, ...REJECTED }],
  [[['withdrawn', 'revoked'], 'offerOrPosting'], { ending: 'closed' }],
  [[['declined', 'rejected', 'calledOff'], OFFER_TERMS], { ...OFFER, ending: 'declined' }],
  [[['declined', 'passed', 'ruledOut'], 'employer'], REJECTED],
  [['withdrawn', 'employer'], { ending: 'closed' }],
  [[['rejected', 'revoked', 'calledOff', 'passed'], 'bySelf'], WITHDRAWN],
  [[['rejected', 'calledOff'], 'self'], { ...REJECTED, isAmbiguous: true }],
  [['ruledOut', ['bySelf', 'offerOrPosting']], WITHDRAWN],
  [['ruledOut', APPLICATION_NOUNS], REJECTED],
  [['declined', ['self', 'bySelf']], { ...WITHDRAWN, isAmbiguous: true }],
  [['declined', 'saved'], WITHDRAWN],
  [['revoked', 'application'], WITHDRAWN],
  [['declined', [...APPLICATION_NOUNS, 'applied']], REJECTED],
  [[['accepted', 'selected'], APPLICATION_NOUNS], { ...APPLIED, isAmbiguous: true }],
  [['contract', ['accepted', 'hired']], { ending: 'accepted' }],
  [['contract', ['received', ...OFFER_TERMS]], OFFER],
  [['saved', 'application'], SAVED],
  [['rejected', 'apply'], { ...SAVED, isAmbiguous: true }],
  [['saved', 'applied'], { ...SAVED, isAmbiguous: true }],

  [['declined'], { ending: 'declined', isAmbiguous: true }],
  [['ruledOut'], { ...REJECTED, isAmbiguous: true }],
  [[['rejected', 'calledOff']], REJECTED],
  [['withdrawn'], WITHDRAWN],
  [['ghosted'], { ending: 'noReply' }],
  [['ignored'], { ending: 'noReply', isAmbiguous: true }],
  [[['accepted', 'hired']], { ending: 'accepted' }],
  [[['closed', 'revoked']], { ending: 'closed' }],
  [[[...OFFER_TERMS, 'selected']], OFFER],
  [[['interview', 'forInterview', 'invited', 'call']], INTERVIEWING],
  [['awaiting', ['reply', 'employer']], AWAITING_REPLY],
  [['applied', 'document'], APPLIED],
  [[['applied', 'received', 'reply']], APPLIED],
  [['document', ['ongoing', 'awaiting', 'done']], { ...SAVED, isAmbiguous: true }],
  [[['application', 'awaiting', 'ongoing', 'done', 'shortlisted']], PENDING],
  [['open'], { ...PENDING, isAmbiguous: true }],
  [[['saved', 'apply', 'interested']], SAVED],
  [['passed'], { ...WITHDRAWN, isAmbiguous: true }],
  [[['self', 'bySelf', 'employer', 'yet', 'document']], {}],
];
