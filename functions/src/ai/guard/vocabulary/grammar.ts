import { compileWords } from './patterns';

export const CONJUNCTION = compileWords`and or while whilst und oder sowie et ou puis y e o`;

export const ARTICLE = compileWords`a an the der die das dem den eine[mnr]? le la l les une? el los las una`;

export const FUNCTION_WORD = compileWords`a an the i me my we our you your he she they it its their his her them who
  whom whose which what that this these those each every any both and or but so as than then also if when where while
  whilst how at by for from in into of on onto to up out off with within via per through throughout across about after
  along alongside among around before ahead between during over under since until towards including such using am is
  are was were be been being has have had having do does did will would can could now there here more approximately
  roughly nearly almost im ive plus well regarding some many mostly mainly der die das dem den des ein eine einem
  einen einer eines ich mich mir mein meine meinem meinen meiner wir sie ihr ihre ihrem ihren ihrer ihnen es sich und
  oder sowie als auch bei beim mit von vom zu zum zur fur auf aus ins um durch nach vor uber unter seit bis pro je
  jede jeden jeder bin ist sind war habe hat haben wurde wurden werden dabei dort davor zuvor zudem ausserdem rund
  etwa ca diese[mnrs]? deren darunter wo knapp le la les l un une du de d j mon ma mes notre nos votre vos vous son sa
  ses leur leurs ce cet cette ces qui que qu dont et ou puis ainsi aussi egalement au aux en dans sur sous par pour
  avec chez entre vers depuis lors pendant apres avant aupres sein grace afin tant ai suis est sont ete environ chaque
  pres quelque el los las una unos unas del al mi mis su sus se y e o con para por como desde hasta durante mediante
  tras ante antes sobre tambien ademas ha soy fue mas cada traves luego este lo`;

/** Words that rewording adds without adding a claim. They are marked, and never cause a warning. */
export const GENERIC_WORD = compileWords`experienc~ background skill~ knowledge work~ use used uses role roles job
  provid~ serv~ act acted acting perform performed conduct~ complet~ carr[iy]~ cover~ handl~ hold~ held bring~ brought
  give~ gave giving mak~ made tak~ took get~ got keep~ kept stay~ includ~ involv~ current~ previous~ former~ recent~
  earlier prior direct directly hands focus~ based spann?~ comfortable confident~ practical strong high solid broad professional~ track
  record day daily regular~ routine~ range several key core process~ task~ activit[iy]~ attend~ appl[iy]~ combin~
  draw~ began start~ follow~ new own other both side~ overall total part person member setting~ deliver~ maintain~
  need~ join~ keen eager seeking execut~ result(?:ed|ing) career present turned industry company firm known approach
  practitioner versed exposure passion* attention detail successfully praxis erfahr* *erfahrung *kenntnis* *umfeld *bereich*
  zeit tatig* arbeit* bring* verfug* einsatz durchfuhr* durchgefuhrt sicher umgang schwerpunkt* gemeinsam* zusammen*
  jeweils ubern[aeo]* competence* maitris* travail* realis* assur* effectu* utilis* mise mis place cadre actuel*
  auparavant habitue* secteur poste titulaire debut* entreprise taux prise experiencia conocimiento* trabaj* realiz*
  llev* utiliz* manej* actual* anterior* cuento sector ambito puesto trayectoria carrera inici[eo] ejecucion`;

/** Adds no claim beside a recorded qualification. */
export const HOLDING_VERB = compileWords`holder earn~ pass~ gained obtain~ attained achieved awarded undertook finished
  valid absolvier* abgeschlossen* erwarb besitze obtenue? detiens suivi possede poseo obtuve obtenid[oa] cursado`;

/** The words with which a letter applies, offers and thanks. They state nothing about a career. */
export const COURTESY_WORD = compileWords`apply applying application role position post vacancy like glad happy
  pleased delighted welcome chance opportunity discuss talk speak hear hearing look forward hope please thank thanks
  consider considering consideration contribute bring further bewerb* stelle gern* mochte freue* gesprach* personlich*
  einbringen vorstellen dank* candidature postul* souhait* serais entretien echanger disposition remercie apporter
  candidatura solicit* gustaria encantaria entrevista conversar gracias aportar`;

/** Frequent words and endings of each language. `romance` is French and Spanish. */
export const LANGUAGE_WORDS = {
  en: compileWords`and the of for with to who at *ing *ed`,
  de: compileWords`und der die das dem den eine?[mnrs]? mit fur von bei im auf zu[mr] durch ich *ung *ungen *iert`,
  romance: compileWords`et de du la le les une? en pour y el los con para *cion`,
};
export const LANGUAGES = ['en', 'de', 'romance'] as const;
export type GuardLanguage = (typeof LANGUAGES)[number];
