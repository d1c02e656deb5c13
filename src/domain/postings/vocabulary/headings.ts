import { wordSet } from '../../fit/stopWords';
import { createPhrasePattern, createPrefixPattern } from '@/utils/phrasePatterns';

/** A heading made of these words, and of the joining words below, opens requirements. */
export const REQUIREMENT_TOPICS = wordSet(
  `requirements requirement qualifications qualification skills skill skillset experience
   experiences education educational knowledge abilities ability competencies competences competency
   attributes qualities characteristics traits criteria essential essentials desirable desired
   preferred required prerequisites licenses licences license licensure certifications certification
   certificates credentials background expertise specification eligibility profile pluses ksas
   languages capabilities strengths desirables plusses clearance citizenship`,
  `anforderungen stellenanforderungen anforderungsprofil qualifikation qualifikationen voraussetzungen kenntnisse
   kompetenzen fahigkeiten starken profil erfahrung erfahrungen ausbildung wunschenswert`,
  `prerequis requis requises exigences qualites atouts aptitudes savoir savoirs formation connaissances langue langues expertises`,
  `requisitos requerimientos cualificaciones calificaciones habilidades conocimientos competencias
   experiencia formacion educacion estudios perfil deseable deseables valorable idiomas titulacion`,
  `profiel eisen functieeisen vereisten kwalificaties vaardigheden competenties ervaring opleiding`,
  `requisiti competenze profilo esperienza formazione conoscenze qualifiche`,
  `qualificacoes conhecimentos formacao diferenciais desejavel desejaveis escolaridade`,
);

export const JOINING_WORDS = wordSet(
  `and or the of for to in a your our my this we you need job role position post person personal candidate key core
   minimum min basic additional other general special specific technical professional soft hard
   work related relevant ideal highly but not level years training mandatory necessary needed
   summary physical language academic include includes set s success
   industry functional behavioral behavioural values registration registrations strongly advantageous
   technologies tools travel personality domain business type length unique if applicable`,
  `und ihr ihre dein deine unsere fachliche personliche das an sie dich`,
  `et le les vos votre ton tes du de recherche recherchees souhaite souhaitees techniques faire
   etre candidat poste pre cles attendues personnelles comportementales professionnelle professionnelles indispensables appreciees`,
  `y o del tu el los puesto candidato minimos minima tecnicos tecnicas blandas academica academicos
   requerida requeridas requeridos requerido indispensables clave laboral adicionales personales
   necesarios deseados especificos previa obligatorios profesionales profesional basicos basicas preferidas`,
  `en jouw je uw functie gevraagde`,
  `e il tuo richiesti richieste richiesto ricercato minimi tecniche personali preferenziali`,
  `obrigatorios necessarios necessarias`,
);

/** Ways of saying that what follows is asked of the candidate. */
export const ASKING_HEADING = createPhrasePattern(
  `(what|who) ~ (looking|look|searching) for, what we (need|want|expect|require|seek|ask|value),
   about you, who you are, who are you, (you|you'll|you will|you'd|should) (bring|need(?! to know$)|have|possess),
   you (are|will be|should be|must be)$, you (must|should|will also|ideally), your (background|toolkit),
   ^(nice|good|great) to haves?( skills)?$, must haves?( skills)?$, must haves, but not (required|essential)$, cherry on top, bonus (points|if|skills), extra credit, stand out,
   (ideal|successful|right|perfect) (candidates?|applicants?|person)( (will|would))?($| (is|has|have|be|also|ideally|should|must|
   possess*|bring*|demonstrat*|profile|for)), (apply|fit|match|you|role|candidate) if, dream candidate, we (also )?value$, who do we want,
   (candidates?|applicants?) (must|should|will have|will need), you (can )?offer, what it takes, who thrives, you('ll| will) (thrive|succeed),
   to (be successful|succeed|qualify|be considered|thrive), (is this|sounds? like) you,
   (good|great|right) (fit|match), we('d| would) (love|like) ~ (see|have), sets? you apart,
   following ~ (skills|criteria|qualifications|requirements|experience|attributes|qualities),
   (skills|qualifications|experience) ~ (required|needed), (required|preferred|minimum|desired) ~
   (skills|qualifications|experience|requirements), (looking|is) for (someone|somebody|people|you|a person),
   we('re| are) looking for$, we require, ^(it's |it is )?an? ~ plus, ^beneficial, ^advantageous, even better,
   physical demands, you('re| are) good at, your personality, we('re| are) (seeking|after)$, you('ve| have) got, about (the )?candidate,
   (need|expect|want) from you, bring to the, who should apply, you might (also )?have, (great|nice) if you, what's (needed|required), what is required,
   you('ve| have) done, yourself apart, an edge, how you fit, requires$, ^(requirements|qualifications) (for|that)`,
  `(dein|ihr) profil, (bringst|bringen) (du|sie) ~ mit, mitbring*, erwarten wir, wir ~ (erwarten|wunschen), uber dich,
   wunschen wir, zeichnet (dich|sie) aus, (dich|sie) aus(zeichnet|macht), (uberzeug*|punkte*) (du|sie),
   das (bist du|sind sie), wen wir suchen, (du|sie) (bietest|bieten)$, begeister* (du|sie) uns,
   zu uns pass*, (solltest du|sollten sie)(?! bei| dich| sich), brauchst du, gerne? sehen, uns wichtig, unsere erwartungen, erwartet w[ei]rd*, (du brauchst|sie brauchen)$, ^von vorteil$`,
  `ce que nous (recherchons|attendons), (vous|tu) apporte*, qui (etes vous|es tu), a propos de (vous|toi),
   (fera|fait|feront) la difference$, pour (vous|toi) si, (vous etes|vous avez|tu es|tu as)$, les plus$,
   (aurez|auras) besoin, pour reussir, profil (recherche|ideal), (votre|ton|du) profil, chez (vous|toi)$, ^nous recherchons$, et (vous|toi)$, qu'on (demande|recherche|attend)`,
  `(que|quien) (se necesita|(perfil )?buscamos|estamos buscando|necesitas|esperamos|necesitamos|aportas), (se )?(requiere|valora*)$, sobre ti, ^(es|sera) un plus,
   (debes|deberas|necesitas) (tener|cumplir), candidat[oa] ideal, buscamos$, para (calificar|tener exito)`,
  `wie (ben jij|ben je|jij bent|zoeken w*), wat ~ (vragen|zoeken|meebrengt|meeneemt), (breng|neem) j* mee, (dit|dat) ben jij`,
  `(cosa|chi) (cerchiamo|stiamo cercando), (completano|completa) il profilo, candidat[oa] ideale, chi sei`,
  `o que (buscamos|procuramos|esperamos), (voce )?precisa (ter|saber)`,
);

export const DISSUADING_HEADING = createPhrasePattern(
  "(not|isn't) ~ (job|fit|you) if, not looking for, not for (someone|people|you)",
  'nicht (funktioniert|passt|suchen)$',
  'ne (correspond|fonctionn)* pas',
);

export const DUTY_HEADING = createPhrasePattern(
  `responsibilit*, responsible for$, duties, tasks, accountabilities, functions, day to day, typical day,
   day in the life, (you|you'll|will) (do|be doing|work on|own|achieve|strive), you will$, you'll$,
   (the|your|this) (role|job|position|opportunity|mission|impact|work)$, role (includes?|involves?),
   (job|role|position) (description|summary|overview|purpose|details), ^(description|summary|overview)`,
  `*aufgaben*, tatigkeit*, verantwortung(en|sbereich*)?, (deine|ihre) (rolle|mission), stellenbeschreibung`,
  `missions?, responsabilites, a savoir$, (vous|tu) fer(ez|as), (le|du) poste, (votre|ton) (role|quotidien)`,
  `responsabilidades, funciones, tareas, actividades, haras, ^descripcion, dia a dia, tus? (retos|mision), (del|el) (puesto|rol|empleo)`,
  `taken, *omschrijving, verantwoordelijkheden, werkzaamheden, wat ~ (doen|doet)`,
  `mansioni, attivita, farai, occuperai, atividades, atribuicoes`,
);

/** Headings over what the employer offers, who it is, and how to apply. */
export const ASIDE_HEADING = createPhrasePattern(
  `benefits?, perks, rewards, compensation, salary, pay, remuneration, package, we (can )?(offer|provide|give),
   offer you, on offer, in return, in it for you, (you|you'll|you will) (get|love|receive|enjoy|gain),
   ^why, ^about, who (we are|are we), what we do, ^our, ^company, ^culture, work with$, ^life at, advantages, to apply,
   (application|interview|hiring|recruitment|selection) (proce*|practices|instructions?), evaluation criteria, documents$, applying, next steps, contact, enquiries,
   equal (employment )?opportunit*, eeo, diversity, disclaimer, privacy, (further|more|additional)
   (information|details), schedule, hours, shifts?, location, work* (environment|conditions|setting),
   (job|employment) types?, closing date, ^the (company|team|organi[sz]ation), join (us|our), working (at|for|with us),
   can expect, success (measures|metrics|looks? like|in this role), you('ll| will) (experience|find), ^footer, (the|of) (company|employer)$, (tech|technology) stack, interested`,
  `(wir|dir|ihnen) ~ bieten, bieten wir, angebot, vorteile, uber uns, warum, kontakt*, *bewerbung*,
   gehalt, vergutung, unsere leistungen, erwartet (dich|sie), (dich|sie) ~ erwartet, wer wir sind, *standort, freuen, interess(e|iert)`,
  `avantages, offrons, proposons, on ~ (t')?(offre|propose), l'entreprise, remuneration, pourquoi, rejoindre, a propos, qui sommes nous, chez nous,
   (processus|process|etapes|deroulement) ~ (recrutement|entretiens), salaire, informations, stack`,
  `beneficios, ofrecemos, se ofrece, ofrecerte, para ti, por que, sobre nosotros, quienes somos, acerca de, salario,
   horario, ubicacion, (tipo|lugar) de, encontraras, condiciones, postular*, informacion adicional`,
  `aanbod, bieden, krijg*, arbeidsvoorwaarden, over ons, sollicit*`,
  `offriamo, si offre, chi siamo, retribuzione, sede di lavoro, oferecemos, oferece se, informacoes adicionais`,
);

/** Labels on a fact about the job, as in `Location: Leeds`. */
export const FACT_LABEL = createPrefixPattern(
  `((job|work|primary|base|annual|expected|employment|position|contract) )?(locations?|salary|pay|rate|
   hours|schedule|shifts?|types?|title|id|category|status|posted)( (range|rate|type))?, reports to,
   department, company, (start|closing|interview) date, duration, name, e?mail*, tel*, phone, address,
   compensation, benefits, (req|ref)* (id|number), (please )?note, contract, contact, keywords, source, url,
   (seniority|experience) level, industr(y|ies), relocation, role, profession`,
  `standort, gehalt*, arbeitszeit, arbeitsort, kontakt, contrat, (lieu|date|type)( ~ [a-z']+)?, statut, horaires?, localisation, salaire, remuneration, fourchette ~ [a-z]+, nota,
   ubicacion, salario, sueldo, horario, tipo de ~ [a-z]+, lugar de trabajo, modalidad, palabras clave`,
);

export const QUESTION_OPENING = createPrefixPattern(
  "what('s)?, why, who, how, where",
  'was, warum, wer, wie, womit, darauf, damit',
  'ce (que?|qui|dont), pourquoi, qui, comment',
  'lo que, que, por que, quienes, como',
);

export const EMPLOYER_PRONOUN = createPhrasePattern(
  'we, our, us',
  'wir, uns(er*)?',
  'nous, notre, nos',
  'nuestr*',
);

export const ADDRESS = createPhrasePattern(
  'your?, ^the',
  'du, dich, dein*, sie, ihre?',
  'vous, votre, vos',
  'tus?',
);
