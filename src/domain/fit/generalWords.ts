import type { Term } from './keywords';
import { wordSet } from './stopWords';

// Every list holds keys: folded and singular.

const MODIFIERS = `
  accurate accurately additional advanced applicable applied apply appropriate assigned available
  basic better bring broad build carry carrying changing clear clearly closely come common
  complete completed complex comprehensive consuming create creating current currently daily
  dealing deliver delivering develop developing different diverse dynamic effective effectively
  efficient efficiently enjoy ensure ensuring enthusiastic evidenced expert flexible flexibly
  follow following formal fully get help hold holding independently intermediate keen learn look
  looking main maintain make mandatory meet modern motivated multiple new obtain particularly
  passionate perform positive practical provide providing quickly recent recognised recognized
  specific successful successfully suitable take thorough thrive understand valid varied want wide

  compelling consistent flair grasp updating
  accredited acquire act become considered considering earned gain gained genuine give handle
  involving keep know limited love natural remain show stay therefore think thus unencumbered

  abgeschlossen abgeschlossene arbeiten ausgepragte besitzen bringen bringst einschlagige
  erfolgreich erste grundlegende gultige gultiger hohe sicher sichere sicheren sicherer verfugen
  verfugst vergleichbar vergleichbare zeichnen

  aimez aise avance bien confirmee disposez environ faire faite justifiez maitrisez possedez premiere
  reussie sachant savez savoir significative titulaire

  acostumbrado afin alta alto avanzado demostrable efectiva manejo previa vigor`;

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
  system task team technique technology thing time tool top topic type value variety way week

  amount certificate certification certified degree emphasis fluency fluent licence license licensed
  licensure mindset oriented registered registration staff subject

  bereich bereitschaft niveau schrift sinn umfeld umgang wort
  domaine environnement esprit outil poste pratique preuve secteur sen sujet
  dominio entorno herramienta nivel puesto`;

/** Adjectives and verbs that precede a term without being part of it, as in "advanced Excel". */
export const GENERAL_MODIFIERS = wordSet(MODIFIERS);

/** Keywords that adverts of every trade use. Alone, none names a thing to give evidence of. */
export const GENERAL_WORDS = wordSet(MODIFIERS, TERM_PARTS);

/** Keywords that take their meaning from the word beside them: stock control, infection control. */
export const BROAD_WORDS = wordSet(`
  administration adobe amazon annual apache assistant care caring code completing control data
  delivery department design designing development external gestion google handling internal junior
  maintaining manage management manager managing microsoft monthly ms national operating operation
  oral order organisational organizational performance platform power preparing producing program
  programme review running senior software state technical uk verbal written
  anwendung anwendungen bearbeitung betreuung durchfuhrung entwicklung erstellung
  developpement mise realisation desarrollo elaboracion realizacion tecnica`);

/** Checks whether a keyword's `key` can name a skill: it is neither a general word nor a number. */
function isSpecificKey(key: string): boolean {
  return !GENERAL_WORDS.has(key) && /\D|\d{4}/.test(key);
}

export function isSpecificWord({ key, isKeyword }: Term): boolean {
  return isKeyword && isSpecificKey(key);
}
