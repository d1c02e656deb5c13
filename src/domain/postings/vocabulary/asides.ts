import { createPhrasePattern, createPrefixPattern } from '@/utils/phrasePatterns';

/** Benefits, legal notices and how to apply: never a requirement, under whatever heading. */
export const ASIDE = createPhrasePattern(
  `equal (employment )?opportunit*, affirmative action, without regard, regardless of, sexual orientation,
   national origin, veteran status, reasonable (accommodations?|adjustments?), e verify, does not discriminate,
   privacy (policy|notice), cookies, (enable|enabled) javascript, javascript enabled, (logged|signed) in, job alerts?, (recruitment|staffing|employment) agenc*, unsolicited, criminal histor*,
   (this|the above|the preceding) (job )?(description|statements?), (exhaustive|comprehensive|all inclusive) (list|inventory),
   (requirements|qualifications|criteria|skills) ~ below, are representative of, (demands|characteristics) described,
   each essential duty, essential duties satisfactorily, satisfactorily perform, reserves? the right, (job description|person specification) (and|for),
   rehabilitation of offenders, offers? of employment, drug free work*, encourage* ~ to apply, (welcomes?|encourages?) applica*,
   please (apply|send|submit|contact|visit|click|call|email|ensure|refer|see|note|check|include), click (here|on),
   apply (now|today|online|here), (^|how |wish |like )to apply, (further|more) (information|details), informal (chat|visits?|enquiries),
   your (cv|resume|application), cover letter, closing date, hear(ing)? from you, learn more about,
   we (can |also |will )?offer, in return, competitive (salary|pay|compensation|benefits|wages?|rates?),
   (salary|pay|compensation|wage) (range|scale|rate), base (salary|pay), (benefits?|compensation) packages?, compensation (for|will|may), 401 ?k, paid (time off|
   holidays?|vacation|training|leave), (annual|parental|maternity) leave, pension (scheme|plan), (dental|vision|life)
   insurance$, medical dental, dental (and )?vision, tuition (reimbursement|assistance), employee (assistance|discounts?),
   per (hour|annum), sign on bonus, job types?, www, ^(none|n a|not (applicable|specified)|unspecified|yes|no|yes no)$, (required|preferred|travel) no$, ^powered by,
   (tick|check|meet)* (every|all)( [a-z]+)? (box*|requirement*),
   applications close`,
  `wir bieten, bieten wir, *bewerbung*, bewirb, freuen uns, *gehalt, brutto*, kollektivvertrag*, uberzahlung, urlaubstage,
   tage urlaub, altersvorsorge, flexible arbeitszeit*, lebenslauf`,
  `offrons, proposons, rejoi(ns|gnez), jours? de teletravail, brut annuel, candidatures?, postule*, mutuelle, tickets? restaurants?, situation de handicap, remuneration`,
  `ofrecemos, igualdad de oportunidades, orientacion sexual, envia* ~ (cv|curriculum), postula*, aplicar? (ya|ahora|hoy),
   salario competitivo, hoja de vida, interesados, tipo de puesto, ^no requerid[ao]$, ^sin estudios$`,
);

/** How the employer talks about itself. */
export const SELF_DESCRIPTION = createPrefixPattern(
  `we, we're, our, at, join, founded, come, this (is|role|position|post|job), the (company|team|trust|role|post|position),
   as an?, here, there, thank*, if, all, wir, unser*, bei uns, nous, notre, nos, chez, somos, nuestr*, en`,
);

/** How the employer announces its vacancy under its own name: `Acme is seeking a baker`. */
export const ANNOUNCEMENT = createPhrasePattern(
  '(is|are) ([a-z]+ly |now )?(seeking|hiring|recruiting|(looking|searching) for) (an?|[a-z]+ed)',
  'sucht ~ eine*',
  '(recherche|recrute) (une?|pour)',
  'busca (una?|incorporar)',
);

/** How a line that states a duty opens. */
export const DUTY_OPENING = createPrefixPattern(
  `(to )?(assist|provide|perform|ensure|maintain|manage|develop|support|prepare|coordinate|conduct|create|
   collaborate|participate|monitor|review|implement|oversee|lead|deliver|build|design|analy[sz]e|identify|
   contribute|attend|respond|carry out|undertake|liaise|partner|drive|establish|evaluate|serve|act|help|own|
   complete|promote|process|handle|operate|execute|define|translate|answer|greet|supervise|administer|
   facilitate|resolve|assess|track|update|submit|investigate|generate|represent|advise|recommend)s?,
   works? (with|closely), responsible for, other duties, you('ll| will) (be responsible|work|lead|join|support)`,
  `concevoir, developper, assurer, participer, contribuer, garantir, accompagner, gerer, realiser, mettre,
   realizar, gestionar, apoyar, elaborar, coordinar, asegurar, brindar, mantener, desarrollar, colaborar`,
);
