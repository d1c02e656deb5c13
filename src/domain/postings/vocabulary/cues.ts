// Words that are typical of one part of an advert, though none is decisive alone. They are compared by
// their first eight letters. The lists are English, German, French and Spanish.

/** Qualities, levels and common tools. */
export const REQUIREMENT_CUES = [
  `strong good excellent proven demonstrated solid high highly minimum basic prior previous similar
   desire ideally aptitude acumen adept adaptable attention background commitment confident comfort
   interest keen eager thinker thinking solving solver logical sense savvy possess exposure expertise
   fundamentals verbal oral written interpersonal independently integrity empathy patience honest
   thrive pressure positive creative compassionate self someone must citizen clearance lift lbs
   english bilingual language computer microsoft excel outlook sql python java`,
  `freude spass lust interesse umgang auftreten gespur denken denkst mentalitat zuverlassig sicher
   gute sehr hohe eigeninitiative eigenstandig teamgeist teamfahig belastbar sorgfaltig strukturiert
   kommunikativ kompetenz leidenschaft deutsch fuhrerschein kennst verstehst losungsorientiert abschluss vergleichbar`,
  `aisance l'aise sens gout appetence ecoute l'ecoute pedagogie reactivite polyvalent curieux
   dote dotee issu issue reconnu preuve savoir savez aimez appreciez envie bon bonne niveau bac bts master
   ecole permis requis discretion capable sensibilite synthese`,
  `actitud pasion ganas buen buena alto nivel grado ciclo estudios manejo valorable analitico
   minimo minima carnet orientacion resolutivo acostumbrado`,
];

/** Duties, then benefits, the employer, the application and the page around the advert. */
export const OTHER_CUES = [
  `providing ensure ensuring maintaining coordinate oversee assist prepare promote conduct monitor
   escalate assigned closely daily weekly monthly duties
   opportunity paid pay salary benefits discount insurance dental pension retirement vacation holiday
   leave scheme gym free generous reimbursement wellness parking offer offered perks receive monday
   our us we we've it's its join founded headquartered located million billion largest proud exciting
   growing inc ltd llc since today career applicants interview recruiter sponsorship hiring consideration employer
   jobs posted search contact click login password copyright rights`,
  `unsere unser uns wir mitarbeit unterstutzung betreuung erstellung umsetzung durchfuhrung koordination
   ubernimmst steuerung moglichkeit attraktiv moderne flache homeoffice urlaub vergutung bezahlung
   zuschuss kostenlos einarbeitung unbefristet abwechslungsreich gemeinsam schwerbehinderte stelle`,
  `notre nos nous sein suivi suivre assurer piloter animer participer definir rattache serez mission
   depuis groupe rejoindre entretien recrutement prime conges rtt teletravail salaire avantages offre cdi`,
  `nuestro oferta oportunidad inscritos crecimiento ambiente retribucion seguro vacaciones horario jornada
   contrato descuentos estabilidad teletrabajo formaras grupo estamos`,
];

/** An infinitive with its object, a French verb in the future, or a German noun of action. */
export const DUTY_GRAMMAR =
  /^(?:[a-z]{3,20}[aei]r (?:l[aeo]s?|l'[a-z]+|des|une?|una|et|ou|y|el|a|aux?|con)|vous [a-z]{3,20}rez|[a-z]{4,24}ung (?:von|de[rs]|und|bei))\b/;
