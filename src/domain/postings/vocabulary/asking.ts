import { createPhrasePattern, createPrefixPattern } from '@/utils/phrasePatterns';

const QUALITY = `(an? )?([a-z]+ly |rock )?(strong|excellent|good|great|solid|proven|demonstra(ted|ble)|sound|basic|advanced|
  working|deep|thorough|extensive|significant|previous|prior|relevant|recent|exceptional|outstanding|
  effective|superior|practical|hands on|in depth|substantial|professional|some|high level of|very good)`;

/** How a line that states a requirement opens. */
export const REQUIREMENT_OPENING = createPrefixPattern(
  `(have |has |possess(es)? |demonstrates? )?${QUALITY} ~ ~ (experience|knowledge|understanding|skills?|ability|background|command|grasp|record|
   communicat*|proficiency|attention|familiarity|expertise),
   experience (in|of|with|working|using|as|[a-z]+ing), experienced (in|with), (an? )?(knowledge|understanding|
   awareness|evidence|mastery) (of|in|and), (the )?ability to, able to, capable of, familiar*, proficien*,
   fluen(t|cy), expertise (in|with), skilled (in|at), competen(t|ce) in, comfortable, (good|confident) (with|at|in), happy (to|with|working|outdoors), (your )?own (transport|car|vehicle|van|tools), willing*, exposure to,
   must, requires, (a )?minimum (of )?~ (years?|months|yrs), at least ~ (years?|months|yrs),
   [0-9]+ ~ (years?|yrs|months)'? ~ (experience|in|as|working), (an? )?(bachelor|master|associate)('?s| degree| of),
   (an? )?~ degree (in|or|from), (bs|ba|ms|bsc|msc|phd) (in|or), high school (diploma|graduate|degree|or),
   (an? )?(valid|current|active|full) ~ ~ (licen[cs]e|licensure|certification|registration|clearance),
   have (experience|knowledge|a minimum|at least), be (proficient|familiar|fluent), background in, expert in,
   educated to, graduat(e|ion) (of|from), (hold|possess(es)?) an?, you (have|bring|hold|possess) ~ ~ (experience|
   knowledge|degree|skills|understanding|ability|background)`,
  `(erfolgreich )?abgeschlossene*, ~ *(erfahrung|erfahrungen|kenntnisse) (in|im|mit|als|der|von), bereitschaft,
   (sehr gute|gute|fundierte|mehrjahrige|ausgepragte|fliessende|verhandlungssichere|sicherer)*,
   (sie|du) (verfug*|besitz*|beherrsch*|bringst|bringen), (sie haben|du hast) ~ ~ *(erfahrung*|kenntnisse|studium|ausbildung)`,
  `(tres )?(bonnes?|excellentes?|solides?|fortes?) (maitrise|connaissances?|comprehension|capacites?|experience),
   maitrise, connaissances?, capacite a, diplome*, titulaire, permis [a-e], (vous etes )?(issu* ~ |de )formation, (une )?(premiere )?experience ~ (de|en|dans|sur|avec),
   (vous|tu) (maitris*|justifi*|possed*|dispos*|savez|sais|connaissez), (vous avez|tu as) ~ ~ (experience|ans), bac ?[0-9]`,
  `experiencia ~ (en|de|con|como), conocimientos?, dominio, manejo ~ de, capacidad (de|para), habilidad*,
   disponibilidad (para|de), bachiller*, licenciatura, titul(o|acion), grado en, ingles, licencia de,
   (minimo|al menos) ~ anos?, [0-9]+ ~ anos? de experiencia, estudiante`,
);

/** How a sentence of prose demands something of the candidate. */
export const DEMAND = createPhrasePattern(
  `(must|should|will need to|need to|required to|expected to) (also |ideally )?(have|hold|possess|demonstrate|
   be (able|an?|at least|registered|qualified|willing|fluent|proficient|eligible|licensed|certified|experienced|
   educated|comfortable|flexible|confident|familiar|competent)), you('ll| will) (also )?need,
   (you|they|candidates?|applicants?) must (also )?(be|meet),
   (you'll|will) (also |ideally )?be (an? )?(experienced|qualified|registered|educated|knowledgeable),
   (is|are|be) (also |highly |strongly |absolutely )?(essential(?! (in|to) ([a-z]+ing|our|the))|desirable|desired|preferred|preferable|advantageous|
   beneficial|an? ~ (must|plus|advantage|asset|necessity|requirement)), essential that, a (big |huge )?plus,
   (experience|degree|diploma|ged|skills|knowledge|licen[cs]es?|certifications?|registration|qualifications?|
   citizenship|transportation) ~ ~ (required|preferred|essential|desirable),
   (you|you'll|candidates?|applicants?|holder|they) (will |would |should )?(also |ideally )?(have|hold|possess|bring|has) ~ ~
   (experiences?|knowledge|skills|degree|qualifications?|understanding|ability|background|record),
   ((role|position|post|job) requires|will require) ~ ~ (experience|expertise|knowledge|skills|degree|ability|someone|citizenship|
   years|minimum)`,
  `von vorteil, wunschenswert, erforderlich, vorausgesetzt, setzen wir voraus, ein plus`,
  `(est|serait|sont|seraient) (un ~ (plus|atout)|des atouts|indispensables?|requise?s?|exigee?s?|appreciee?s?)`,
  `se (requiere|valorara|valora), (es|son) (indispensables?|imprescindibles?|deseables?|un plus),
   debe(s|ra|ras)? (tener|contar|poseer)`,
);

/** Phrases that describe the candidate. They state a requirement together with a `REQUIREMENT_WORD`. */
export const CANDIDATE_DESCRIPTION = createPhrasePattern(
  `(looking for|seeking|seeks|in search of|searching for|need|require|recruit|appoint|suit|opportunity for) ~ ~ ~ (who|
   with ~ ~ (experience|expertise|skills|knowledge|background|passion)),
   (looking for|seeking|need|want) (someone|somebody|you to|people|individuals|candidates|applicants),
   (ideal|successful|right) (candidate|applicant|person)s? (is|are|has|have|possess*),
   (you'll|(you|they|*holders?|candidates?|applicants?|individual|person|incumbent) (will|would|should|must|may|shall))
   (also |ideally |already )?(be|have|bring|hold|possess|demonstrate|show|need|enjoy),
   ^to (have|show|possess), ^(are you|do you have) ~ ~ ~ ~ (experienced?|qualified|registered|skills),
   if you (are|have), you (have|are an?), (key|personal) (attributes|qualities|skills)`,
  `wir suchen, nous recherchons, buscamos, sie sind, du bist, vous etes, tu es, eres`,
);

/** Phrases that resemble a `CANDIDATE_DESCRIPTION` but describe the job or its benefits. */
export const JOB_DESCRIPTION = createPhrasePattern(
  `(you'll|will) (also )?(be (well |fully )?(responsible|based|part|an? ~ (part|member)|involved|supported|given|provided|offered|
   encouraged|rewarded|trained|working|joining|providing|supporting|leading|
   (required|expected) to (work|provide|undertake|assist|support|participate))|have ~ (opportunit*|access|chance|responsibility))`,
);

/** Words that requirements often hold, though other lines hold them too. */
export const REQUIREMENT_WORD = createPhrasePattern(
  `experienced?, knowledge*, skills?, skilled, abilit*, able to, degree, diploma, ged, qualifi*, certifi*,
   licen[cs]*, registered, registration, understanding, proficien*, fluen*, familiar*, literate, literacy,
   attention to detail, detail oriented, team player, self (starter|motivated), motivated, organi[sz]ed,
   enthusias*, passion*, attitude, mindset, reliable, communicator, work ethic, preferred, desirable, equivalent,
   bachelor*, master's, phd, gcses?, nvq, willing*, background in, track record, years of age, initiative,
   minimum (of )?~ years, proactive, analytical, curious, curiosity, ambitious, comfortable, teamwork,
   ^you('re|'ve| are| have| can| know| enjoy| love| like| thrive| care| bring| think| understand| take| communicate)`,
  `*erfahrung*, *kenntnis*, *fahigkeit*, *studium, ausbildung, *verstandnis, *bereitschaft, *affinitat,
   selbststandig*, arbeitsweise, idealerweise, ^(du|sie) (bist|sind|hast|haben|kannst|konnen|sprichst|sprechen)`,
  `competences?, connaissances?, maitris*, capacites?, diplome*, rigoureu*, rigueur, autonom*, relationnel*, esprit, anglais, ^(vous|tu) (etes|es|avez|as|aime*|faites preuve|fais preuve)`,
  `experiencia, conocimientos?, habilidad*, capacidad, dominio, deseable, indispensable, proactiv*, ingles`,
);
