/**
 * Each entry reads `name, other spelling > broader term, broader term;`. A record with a term also
 * supports its broader terms. Capitals are required where they are written, and `~` is an inflection.
 */
export const TERM_TABLES = {
  /** Awarded in a subject. */
  award: `doctorate, doctoral, phd, dphil, edd, doctor of, doktor~, promoviert~, doctorat, doctorado, docteur~ en,
    doctor~ en > postgraduate; masters, Master, un master, master en, master de, mastere, maestria, masterabschluss,
    masterstudium > postgraduate, bac 5; msc, MS in, an MS, master~ of science > masters; MA,
    master~ of arts > masters; msn > msc; mba, master~ of business administration > masters; meng,
    master~ of engineering > masters; MEd, master~ of education > masters; llm in, master~ of laws > masters;
    mres > masters; msci, mphys, mchem > masters; advanced diploma > diploma; mphil > masters; MPH > masters;
    msw > masters; mfa > masters; mpharm, master~ of pharmacy > masters; mtech > masters; JD, juris doctor > degree;
    pharmd, doctor of pharmacy > doctorate; postgraduate, posgrado, postgrado > degree; pgce > postgraduate,
    certificate; pgcert > postgraduate, certificate; pgdip > postgraduate, diploma; bachelor, bachelors,
    bachelorabschluss, bachelorstudium, undergraduate degree, licenciatura, licenciad~, Grado, grado en,
    baccalaureat en, licence en, licence de, licence d, licence pro, licence professionnelle > degree, bac 3; bsc, BS,
    bachelor~ of science > bachelor; BA, bachelor~ of arts > bachelor; bsn, bscn > bsc; bba,
    bachelor~ of business administration, BAA, baccalaureat en administration des affaires > bachelor; beng, BE,
    bachelor~ of engineering > bachelor; btech, bachelor~ of technology > bachelor; bfa > bachelor; bcom, bcomm,
    bachelor~ of commerce > bachelor; BEd, bachelor~ of education > bachelor; llb, bachelor~ of laws > bachelor;
    diplomatura, diplomad~ en > degree; foundation degree, fda in, fdsc > degree; associate degree,
    associate of applied science, associate of arts, associate of science, AAS, AS in, AA in, ADN > degree;
    diplome d ingenieur, ingenieur~ diplom~, ecole d ingenieur~, dipl ing, diplom ingenieur~ > degree, bac 5;
    bac 5 > bac 4; bac 4 > bac 3; bac 3 > bac 2; bac 2; bts, btsa, brevet de technicien superieur > bac 2;
    DUT > bac 2; BUT > bac 3; bac, baccalaureat, bachelier~; bac pro, baccalaureat professionnel > bac; CAP; BEP;
    bachillerato; grado superior, cfgs, tecnic~ superior, ciclo superior, fp superior > FP; grado medio, cfgm,
    ciclo medio > FP; FP, formacion profesional, ciclo formativo; abitur, matura, allgemein~ hochschulreife;
    fachabitur, fachhochschulreife; meister, meisterin, meisterbrief, meistertitel, meisterprufung; fachwirt,
    fachwirtin; fachausweis; EFZ, fahigkeitszeugnis; A levels, A level; gcse, gcses; hnc > certificate; hnd > diploma;
    nvq > diploma; btec > diploma; GED`,
  /** Names its own subject. */
  credential: `qualified accountant; ACA > chartered accountant; acca, fcca > chartered accountant;
    chartered accountant > qualified accountant, chartered; cima, acma, cgma > qualified accountant, chartered; CPA,
    certified public accountant > qualified accountant, licence; CFA > chartered; CMA; CFP; FRM; CFE; CAMS;
    enrolled agent; cemap; CPP; CEN; NRP; pmi ACP; agilist; MSP practitioner; togaf; gcih; giac; PCI QSA; SIA;
    jib gold card; ECS card; cpcs; npors; epa 608; ASE; journeyman > licence; licensed practical nurse > lpn; HLTA;
    tesl; aat; maat; dcg; dscg; pmp, project management professional; capm; prince2; itil; CSM, certified scrummaster,
    certified scrum master; mini mba; PSM; cspo; green belt; black belt; yellow belt; cipd; mcipd > chartered; cips;
    mcips; mcim; mrics > chartered; shrm; PHR; sphr; ILM; apics; cscp; cpim; cissp; cisa; cism; CEH; oscp; ccna; ccnp;
    CKA; ckad; rhce; rhcsa; mcse; istqb; comptia; security+; network+; lead auditor, auditor~ intern~ ISO;
    office specialist; ceng, chartered engineer > chartered; ieng; PEng, Pr Eng; EIT; leed AP; RN, rgn,
    registered nurse > licence; lpn > licence; CNA; EMT; BLS, basic life support; PALS; ccrn; tncc; lcsw > licence;
    acls, advanced cardiac life support, advanced cardiovascular life support; advanced life support; CPR; first aid,
    first aider, erste hilfe, ersthelfer~, SST, secouriste, secourisme, premiers secours, primeros auxilios; nebosh;
    iosh; cscs; smsts; sssts; ipaf; pasma; compex; gas safe > licence; white card; red seal; servsafe; wset; notary;
    independent prescriber; sworn translator; type rating; security clearance, secret clearance, SC clearance;
    enhanced dbs, DBS check; afgsu; DU; gepruft~ techniker~; PE license, professional engineer; OSHA; ADR; hazmat;
    twic; CDL > licence; CPC; caces; fimo; bafa; aevo, ausbilderschein, ausbildereignung, ausbildereignungsprufung;
    staplerschein, gabelstaplerschein, staplerfuhrerschein, flurfordermittelschein; fachkrankenpfleger~;
    praxisanleiter~; bilanzbuchhalter~; betriebswirt~; contador~ public~; nbct, national board certified; QTS,
    qualified teacher status; npqh; npqsl; npqml; celta; tefl; tesol; toefl; toeic; ielts; delf; dalf; DELE; B1; B2;
    C1; C2`,
  grade: `honours, honors, hons; first class, 1st class, First in, First from, a first in > honours; 2:1, 2:1 honours,
    upper second class honours, upper second, upper second class, second class upper, 2i; 2:2, 2:2 honours,
    lower second class honours, lower second, lower second class, second class lower, 2ii; distinction, auszeichnung,
    ausgezeichnet~ erfolg; merit; cum laude > honours; magna cum laude > cum laude; summa cum laude > cum laude;
    dean list; valedictorian, top of class, top of the class, top of my class, jahrgangsbest~, major de promotion;
    sehr gut~, bestnote; avec mention; mention assez bien, avec mention assez bien > avec mention; mention bien,
    avec mention bien > avec mention; mention tres bien, avec mention tres bien > avec mention; sobresaliente;
    notable; matricula de honor; premio extraordinario`,
  /** Names a sort of qualification. */
  category: `degree, degrees, university educated, studium, studiert~, hochschulabschluss, universitatsabschluss,
    studienabschluss > graduate; graduate, graduated, graduating, studied, majored, majoring, major in, absolvent~,
    abschluss, diplome, diplomee, titulad~, titulo de, titulacion, titule, graduad~, gradue, egresad~ > qualification;
    minor in; diploma, diplom > certificate; certificate, certificates, cert, certified, certification~, credentialed,
    titre de, accredited, accreditation, credential~, ticket holder, endorsement, designation, zertifikat~,
    zertifiziert~, zertifizierung~, certificat~, certifi~, habilitation~, habilit~, brevet, attestation, certificad~,
    certificacion~, acreditad~, acreditacion, carnet, carne de, habilitacion > qualification; licence, licences,
    license~, licensed, licensure, permit, berechtigung, berechtigt~, registered, lizenz, fuhrerschein, approbation,
    approbiert~, permis, agreee, licencia, permiso de conducir, carnet de conducir, carnet B, carne B,
    colegiad~ > certificate; chartered, chartership > certificate; qualification, qualifications, ausbildung zum,
    ausbildung zur, ausbildung als > qualified, weiterbildung; qualified, qualifying, gelernt~, ausgebildet~,
    examiniert~, geprufte, geprufter, gepruften, staatlich anerkannt~ > training; weiterbildung, weiterbildungen,
    fortbildung~, zusatzqualifikation > course`,
  /** As often names work that the writer did for others. */
  study: `course, courses, Level, coursework, thesis, dissertation, weitergebildet, bootcamp, programme, program,
    workshop, seminar, exam~, ticket, card, kurs~, lehrgang, schein, ausbildung, lehre, schulung, curso~ > training;
    training, trained, geschult, formation, forme, formee, perfectionne, perfectionnee, studies, formacion, formad~;
    apprenticeship, apprentice, time served; membership, Member of, Fellow of`,
  /** Claims nothing. Initials that spell their long form need no entry. */
  alias: `Saint, St; hmrc, hm revenue customs, hm revenue and customs; agencia tributaria, hacienda, aeat; kubernetes,
    k8s; postgresql, postgres; javascript, JS; universitatsklinikum, uniklinik, uniklinikum; bwl, betriebswirtschaft,
    betriebswirtschaftslehre; csat, customer satisfaction; DRK, deutsch~ rot~ kreuz~; CV, CVs, resume~; sme, smes,
    small and medium sized enterprises, small and medium sized businesses, pymes, pequenas y medianas empresas`,
  /** Hides the shorter term inside it. */
  idiom: `degree~ of; 360 degree; of course; au titre de; permit to; course of; master data; master plan~;
    master schedule; scrum master; a permis; ont permis; ayant permis; permis de reduire; software licence~;
    software license~; carnet de commandes; carnet d adresses`,
};

/** Ends a German compound, such as "Informatikstudium", whose first part is its subject. */
export const COMPOUND_HEAD =
  /(?<=...)(?:(?:aus|fort|weiter)bildung|zertifikat|zertifizierung|studium|kurs|lehrgang|diplom|fuhrerschein|schein|berechtig(?:ung|ter?)|(?:fachwirt|meister)(?:in)?)$/;
