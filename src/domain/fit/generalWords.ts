import { wordSet } from './stopWords';

const MODIFIERS = `
  accurate accurately additional advanced applicable applied apply appropriate assigned available
  basic better bring broad build carry carrying changing clear clearly closely come common
  complete completed complex comprehensive consuming create creating current currently daily
  dealing deliver delivering develop developing different diverse dynamic effective effectively
  efficient efficiently enjoy ensure ensuring enthusiastic evidenced expert flexible flexibly
  follow following formal fully get help hold holding independently intermediate keen learn look
  looking main maintain make mandatory meet modern motivated multiple new obtain particularly
  passionate perform positive practical provide providing quickly recent recognised recognized
  specific successful successfully suitable take thorough thrive understand valid varied want wide`;

// These can start a term, as in "first aid" or "project management".
const TERM_PARTS = `
  accordance active activity applicant application approach area aspect attitude awareness based
  basis best bonus building business candidate commercial commitment company concept core day deep
  desire direct discipline driven duty employment end enthusiasm environment equipment evidence
  exposure fast field first focus focused framework full function general grounding high higher
  hire holder hour industry information interest issue job key knack language large level long lot
  making manner member method open opportunity organisation organization paced part passion people
  person personal position post practice preference principle problem process product professional
  project qualification qualified range real requirement responsibility role safe sector self
  sense service set setting setup short site situation small solution sound standard study support
  system task team technique technology thing time tool top topic type value variety way week`;

/** Adjectives and verbs that precede a term without being part of it, as in "advanced Excel". */
export const GENERAL_MODIFIERS = wordSet(MODIFIERS);

/** Keywords that adverts of every trade use. Alone, none names a thing to give evidence of. */
export const GENERAL_WORDS = wordSet(MODIFIERS, TERM_PARTS);
