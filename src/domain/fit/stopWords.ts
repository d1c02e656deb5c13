// Every word is folded. A function word that is also a term of some trade in English is left out:
// French "car", "ai" and "ma", German "er" and "hat".

const ENGLISH = `
  about above across after again against all along alongside also although always am among amongst
  an and another any anyone are arent around as at be because been before being below between beyond
  both but by can cannot cant could did do does doesnt doing dont down during each eg either else
  enough especially etc even ever every few for from further had has have having he her here hers
  him his how however ie if in into is isnt it its itself just least less many may me might more most
  much must my myself neither no nor not of off often on once only onto or other others otherwise our
  ours out over own per rather same several shall she should since so some someone such than that
  the their theirs them themselves then there these they this those though through throughout to
  together too toward towards under unless until up upon us very via vs was we well were what when whenever
  where whether which while whilst who whom whose why will with within without wont would yet you
  your yours yourself one two three four five six seven eight nine ten go`;

const GERMAN = `
  aber alle als auch auf aus bei beim bereits bis bist bzw das dass dein deine dem den der des dich
  die diese diesem diesen dieser dieses dir du durch ein eine einem einen einer eines es fur gegen
  habe haben hast ich ihnen ihr ihre ihrem ihren ihrer im ins ist kann kannst konnen mehr mit nach
  nicht noch oder ohne sehr sein seine seit sich sie sind sowie sowohl uber um und uns unser unsere
  unter vom von vor wenn werden wie wir wird wurde zb zu zum zur zwischen`;

const FRENCH = `
  afin ainsi au aussi aux avec avez avoir ce ces cet cette chez comme dans de depuis donc dont elle
  elles en entre est et etes etre il je la le les leur leurs lors mais mes mon ne nos notre nous ont
  ou par pas pendant pour qu que qui sa sans se ses sont sous sur tous tout toute toutes tres tu un
  une vers vos votre vous`;

const SPANISH = `
  al como con cual cuando del desde donde durante el ella ellos esta estar estas este estos hacia
  hasta las lo los mas menos muy nuestra nuestro otra otras otro otros para pero por ser si sin sobre
  su sus tambien tener tiene tienes toda todas todo todos tus una unas unos`;

const ADVERT_FILLER = `
  abilities ability able advantage advantageous background beneficial capable comfortable
  competent confident considerable demonstrable demonstrate demonstrated demonstrates desirable
  desired equivalent essential excellent exceptional expected experience experienced experiences
  expertise extensive familiar familiarity good great highly ideal ideally include includes
  including knowledge knowledgeable like minimum month months necessary need needed nice outstanding
  plus possess preferable preferably preferred previous previously prior proficiency proficient
  proven related relevant require required requires significant similar skill skilled skills solid
  strong strongly substantial understanding use used using various willing willingness work worked
  working year years years+ yr yrs

  berufserfahrung erfahrung erfahrungen erforderlich fahigkeit fahigkeiten fundierte gut gute guten
  guter gutes idealerweise jahr jahre jahren kenntnis kenntnisse mehrjahrige mindestens vorteil
  wunschenswert

  annee annees ans atout bon bonne bonnes bons capacite competences connaissance connaissances
  excellente excellentes idealement maitrise requis requise solide solides souhaite souhaitee

  ano anos buen buena buenas bueno buenos capacidad conocimiento conocimientos deseable excelente
  excelentes experiencia habilidad habilidades imprescindible minima minimo valorable

  経験 经验`;

export function wordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.join(' ').trim().split(/\s+/));
}

const STOP_WORDS = wordSet(ENGLISH, GERMAN, FRENCH, SPANISH, ADVERT_FILLER);

// A lone letter, a small number or length of time, or Japanese grammar.
const TOO_SLIGHT = /^(?:[a-zа-яα-ω]|\d{1,2}(?:y(?:ea)?rs?)?|[\u3041-\u309f]{1,3})$/;

export function isStopWord(folded: string): boolean {
  return STOP_WORDS.has(folded) || TOO_SLIGHT.test(folded);
}

export interface Pair {
  next: string;
  areKeywords: boolean;
}

/** Neighbours that decide for each other: both are keywords, or both are filler. */
export const PAIRS: ReadonlyMap<string, Pair> = new Map([
  ['social', { next: 'work', areKeywords: true }],
  ['youth', { next: 'work', areKeywords: true }],
  ['six', { next: 'sigma', areKeywords: true }],
  ['background', { next: 'check', areKeywords: true }],
  ['track', { next: 'record', areKeywords: false }],
  ['hand', { next: 'on', areKeywords: false }],
  ['in', { next: 'depth', areKeywords: false }],
]);
