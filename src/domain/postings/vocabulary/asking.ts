import { anywhere, atStart } from './patterns';

const QUALITY = `(an? )?([a-z]+ly |rock )?(strong|excellent|good|great|solid|proven|demonstra(ted|ble)|sound|basic|advanced|
  working|deep|thorough|extensive|significant|previous|prior|relevant|recent|exceptional|outstanding|
  effective|superior|practical|hands on|in depth|substantial|professional|some|high level of|very good)`;

/** How a line that states a requirement opens. */
export const REQUIREMENT_OPENING = atStart(
  `${QUALITY} ~ ~ (experience|knowledge|understanding|skills?|ability|background|command|grasp|record|
   communicat*|proficiency|attention|familiarity|expertise),
   experience (in|of|with|working|using|as|[a-z]+ing), experienced (in|with), (an? )?(knowledge|understanding|
   awareness|evidence|mastery) (of|in|and), (the )?ability to, able to, capable of, familiar*, proficien*,
   fluen(t|cy), expertise (in|with), skilled (in|at), competen(t|ce) in, comfortable, willing*, exposure to,
   must, requires, (a )?minimum (of )?~ (years?|months|yrs), at least ~ (years?|months|yrs),
   [0-9]+ ~ (years?|yrs|months)'? ~ (experience|in|as|working), (an? )?(bachelor|master|associate)('?s| degree| of),
   (an? )?~ degree (in|or|from), (bs|ba|ms|bsc|msc|phd) (in|or), high school (diploma|graduate|degree|or),
   (an? )?(valid|current|active|full) ~ ~ (licen[cs]e|licensure|certification|registration|clearance),
   educated to, graduat(e|ion) (of|from), (hold|possess) an?, you (have|bring|hold|possess) ~ ~ (experience|
   knowledge|degree|skills|understanding|ability|background)`,
  `(erfolgreich )?abgeschlossene*, ~ *(erfahrung|erfahrungen|kenntnisse) (in|im|mit|als|der|von), bereitschaft,
   (sehr gute|gute|fundierte|mehrjahrige|ausgepragte|fliessende|verhandlungssichere|sicherer)*,
   (sie|du) (verfug*|besitz*|beherrsch*|bringst|bringen), (sie haben|du hast) ~ ~ *(erfahrung*|kenntnisse|studium|ausbildung)`,
  `(tres )?(bonnes?|excellentes?|solides?) (maitrise|connaissances?|comprehension|capacites?|experience),
   maitrise, connaissances?, capacite a, diplome*, titulaire, (une )?(premiere )?experience ~ (de|en|dans|sur|avec),
   (vous|tu) (maitris*|justifi*|possed*|dispos*|savez|sais), (vous avez|tu as) ~ ~ (experience|ans), bac ?[0-9]`,
  `experiencia ~ (en|de|con|como), conocimientos?, dominio, manejo ~ de, capacidad (de|para), habilidad*,
   disponibilidad (para|de), bachiller*, licenciatura, titul(o|acion), grado en, ingles, licencia de,
   (minimo|al menos) ~ anos?, [0-9]+ ~ anos? de experiencia, estudiante`,
);

/** How a sentence of prose demands something of the candidate. */
export const DEMAND = anywhere(
  `(must|should|will need to|need to|required to|expected to) (also |ideally )?(have|hold|possess|demonstrate|
   be (able|an?|at least|registered|qualified|willing|fluent|proficient|eligible|licensed|certified|experienced|
   educated|comfortable|flexible|confident|familiar|competent)), you('ll| will) (also )?need,
   (you|they|candidates?|applicants?) must (also )?(be|meet),
   (you'll|will) (also |ideally )?be (an? )?(experienced|qualified|registered|educated|knowledgeable),
   (is|are|be) (also |highly |strongly |absolutely )?(essential|desirable|desired|preferred|preferable|advantageous|
   beneficial|an? ~ (must|plus|advantage|asset|necessity|requirement)), essential that, a (big |huge )?plus,
   (experience|degree|diploma|ged|skills|knowledge|licen[cs]e|certification|registration|qualification|
   citizenship|transportation) ~ ~ (required|preferred|essential|desirable),
   (you|you'll|candidates?|applicants?|holder|they) (will |would |should )?(also |ideally )?(have|hold|possess|bring|has) ~ ~
   (experience|knowledge|skills|degree|qualifications?|understanding|ability|background|record),
   (role|position|post|job) requires ~ ~ (experience|knowledge|skills|degree|ability|someone)`,
  `von vorteil, wunschenswert, erforderlich, vorausgesetzt, setzen wir voraus, ein plus`,
  `(est|serait|sont|seraient) (un ~ (plus|atout)|indispensables?|requise?s?|exigee?s?|appreciee?s?)`,
  `se (requiere|valorara|valora), (es|son) (indispensables?|imprescindibles?|deseables?|un plus),
   debe(s|ra|ras)? (tener|contar|poseer)`,
);

/** How prose describes the person that it hopes for. */
export const WISH = anywhere(
  `(looking for|seeking|seeks|need|require|recruit) ~ ~ ~ (with ~ ~ (experience|skills|knowledge|background)|who), (ideal|successful|right) (candidate|applicant|person)s?,
   (you'll|(you|they|holder) (will|should)) (also )?(be an?|have), if you (are|have), you (have|are an?),
   (key|personal) (attributes|qualities|skills)`,
  `wir suchen, nous recherchons, buscamos, sie sind, du bist, vous etes, tu es, eres`,
);

/** Words that requirements often hold, though other lines hold them too. */
export const REQUIREMENT_WORD = anywhere(
  `experienced?, knowledge*, skills?, skilled, abilit*, able to, degree, diploma, ged, qualifi*, certifi*,
   licen[cs]*, registered, registration, understanding, proficien*, fluen*, familiar*, literate, literacy,
   attention to detail, detail oriented, team player, self (starter|motivated), motivated, organi[sz]ed,
   enthusias*, passion*, attitude, mindset, reliable, communicator, work ethic, preferred, desirable, equivalent,
   bachelor*, master's, phd, gcses?, nvq, willing*, background in, track record, years of age, initiative`,
  `*erfahrung*, *kenntnis*, *fahigkeit*, *studium, ausbildung, *verstandnis, *bereitschaft, *affinitat,
   selbststandig*, arbeitsweise, idealerweise`,
  `competences?, connaissances?, maitris*, capacites?, diplome*, rigoureu*, rigueur, autonom*, esprit, anglais`,
  `experiencia, conocimientos?, habilidad*, capacidad, dominio, deseable, indispensable, proactiv*, ingles`,
);
