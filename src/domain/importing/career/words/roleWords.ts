/** The nouns of job titles. Entries may be patterns. */
export const TITLE_WORDS = {
  en: `accountant actor actress actuary adjunct adjuster admin administrator adviser advisor advocate
    aesthetician agent aide ambassador analyst animator announcer appraiser apprentice arborist
    architect archivist artisan artist assembler assessor assistant associate asst attendant
    attorney auditor author avp babysitter baker banker barback barber barista barmaid barman
    barrister bartender beautician bellman biller boilermaker bookkeeper bricklayer broker builder
    busser butcher buyer cabinetmaker caddie cadet canvasser captain caregiver carer caretaker
    carpenter cashier caterer ceo cfo chair chairman chairperson chaplain chauffeur checker chef
    chemist chief choreographer cio cleaner clerk clinician cmo cna coach coder cofounder collector
    commander companion composer concierge conductor constable consultant contractor contributor
    controller coo cook coordinator copyeditor copywriter corporal correspondent counsel counsellor
    counselor courier creator crew cto curator custodian dad dba dean deckhand decorator
    demonstrator dentist designer detailer detective dev developer dietitian director dishwasher
    dispatcher dispenser doctor doula drafter draftsman draughtsman driver economist editor educator
    electrician employee emt engineer esthetician estimator examiner executive expeditor expert
    extern fabricator facilitator farmer farmhand fellow finisher firefighter fitter florist foreman
    founder freelance freelancer fundraiser gardener generalist geologist glazier grader greeter
    groomer groundskeeper guard guide hairdresser hairstylist hand handler handyman hca head helper
    homemaker host hostess housekeeper hygienist illustrator inspector installer instructor intern
    internship interpreter interviewer investigator invigilator janitor joiner journalist keeper
    laborer labourer landscaper lawyer lead leader lecturer liaison librarian lieutenant lifeguard
    lineman loader locksmith lpn lvn machinist maid maintainer maker manager marketer mason masseur
    master mechanic member mentor merchandiser midwife minister modeler modeller moderator mom mover
    mum musician nanny negotiator nurse nutritionist officer operative operator optician optometrist
    orderly organiser organizer owner packer painter paralegal paramedic paraprofessional parent
    participant partner pastor performer pharmacist phlebotomist photographer physician physicist
    picker pilot pipefitter planner plasterer plumber porter postdoc postman practitioner preceptor
    preparer presenter president principal processor proctor producer professor programmer promoter
    proofreader proprietor psychiatrist radiographer ranger realtor receptionist recorder recruiter
    referee registrar rep reporter representative researcher resident reviewer rigger rn roofer
    runner salesman salesperson saleswoman scaffolder scheduler scholar scientist scribe sde
    seamstress secretary seller sergeant server shopper sitter soldier solicitor sommelier
    sonographer sorter specialist sre staff statistician steward stewardess stocker storekeeper
    storeman strategist student stylist superintendent supervisor surgeon surveyor svp swe ta tailor
    teacher technician telemarketer teller tester tiler trader trainee trainer transcriptionist
    translator treasurer trustee tutor typist umpire underwriter usher valet veterinarian
    videographer visitor volunteer vp waiter waitress waitstaff warden warehouseman washer webmaster
    welder worker writer \\w+(?:ologist|therapist|strator|ician|ographer)`,
  de: `\\w*(?:arbeiter|assistent|berater|betreuer|designer|elektriker|entwickler|erzieher|fahrer|forscher|fuhrer|helfer|informatiker|ingenieur|jobber|kassierer|kellner|lagerist|lehrer|leiter|manager|mechaniker|meister|monteur|oniker|pfleger|physiker|planer|praktikant|programmierer|redakteur|referent|sanitater|sekretar|spezialist|student|techniker|tester|trainer|tutor|verkaufer|buchhalter|dozent|gestalter|architekt|arzt|koch)(?:in)?
    \\w*(?:kraft|kaufmann|kauffrau|fachmann|fachfrau|schwester|praktikum|angestellter?|beauftragter?|assistenz|leitung)
    aupair aushilfe auszubildender? azubi ausbildung umschulung (?:mini|neben|ferien)job werkstudententatigkeit fsj zivildienst
    (?:bachelor|master|studien|projekt)arbeit praxissemester rezeptionist(?:in)?`,
  fr: `(?:developp|vend|serv|livr|charg|employ|chauff|control|coiff|cherch|achet|profess|ingeni|programm|mont|soud|test)(?:eure?|euse|ee?)
    (?:administra|anima|audi|collabora|concep|conduc|coordina|direc|educa|fonda|forma|integra|moni|opera|prepara|redac|traduc|tu)t(?:eur|rice)
    (?:adjoint|agent|alternant|apprenti|assistant|attache|caissier|commercial|conseiller|consultant|cuisinier|enseignant|equipier|gerant|infirmier|magasinier|ouvrier|soignant|surveillant|teleconseiller)e?
    \\w+icien(?:ne)? analyste architecte auxiliaire benevole cheffe comptable gestionnaire graphiste
    hote(?:sse)? manutentionn?aire membre receptionniste responsable secretaire stagiaire stage alternance emploi`,
  es: `(?:administra|coordina|desarrolla|disena|educa|entrena|funda|investiga|opera|programa|reparti|repone|teleopera|trabaja|vende|conta|limpia)dora?
    (?:ases|audit|conduct|consult|direct|gest|instruct|monit|profes|promot|supervis)ora?
    (?:abogad|administrativ|arquitect|becari|cajer|camarer|cociner|ejecutiv|emplead|encargad|enfermer|ingenier|maestr|mecanic|meser|moz|operari|secretari|tecnic|voluntari)[ao]
    (?:anal|especial|recepcion|electric|almacen|period)ista agente asistente auxiliar ayudante
    dependient[ae] docente gerente jef[ae] lider pasante pasantia peon practicante practicas`,
  pt: 'desenvolvedora? estagi(?:o|ari[ao]) assistente',
};

export const RANK_WORDS = {
  en: 'senior junior sr jr deputy acting interim graduate temporary ii iii',
};

export const EMPLOYMENT_TERMS = {
  en: '(?:(?:full|part)[-_]?time|permanent|contract|temporary|casual|seasonal|summer|fixed[-_]term)(?:_employment)?',
  de: '(?:voll|teil)zeit befristet',
  fr: 'cd[id] int[eé]rim apprentissage saisonnier temps_(?:plein|partiel)',
  es: 'tiempo_(?:completo|parcial) media_jornada',
};

export const LEGAL_FORMS = {
  en: 'inc incorporated ltd limited llc llp lp plc corp corporation co company pte pty pvt sdn bhd ab oy',
  de: 'gmbh ggmbh mbh ag kg ug ohg gbr ev',
  fr: 'sa sas sasu sarl eurl',
  es: 'sl slu sll sac sau ltda',
  it: 'srl spa',
  nl: 'bv nv',
};

export const ORGANISATION_WORDS = {
  en: `agency airlines airport airways alliance army associates association authority bakery bank
    bistro brewery brothers bureau cafe capital casino center centre charity church clinic club
    commission consultancy consultants consulting council county diner district enterprises
    federation foundation government grill group healthcare holdings homes hospice hospital hotel
    hotels industries infotech inn international kitchens lab laboratories laboratory labs library
    lodge market mart ministry motors museum navy nhs nursery partners pharmacy pizza pizzeria pub
    realty resort restaurant salon schools services society solutions stores studio studios
    supermarket systems takeaway tavern technologies theater theatre township trust ventures`,
  de: '\\w*(?:klinik|klinikum|krankenhaus|(?<!netz)werke?|amt|verein|verband|gesellschaft|markt|stiftung|agentur|kasse|backerei|gruppe) stadt',
  fr: 'agence banque boulangerie cabinet chu clinique compagnie entreprise fondation groupe hopital laboratoire mairie ministere pharmacie societe supermarche',
  es: 'agencia asociacion ayuntamiento banco clinica compania consultora cooperativa empresa farmacia fundacion gobierno grupo ministerio municipalidad restaurante servicios soluciones supermercados? transportes',
};

export const DEPARTMENT_WORDS = {
  en: `accounting accounts administration advisory analytics and assurance audit backend banking
    business clinical cloud communications compliance corporate customer data department design
    development digital division emergency engineering entry finance financial frontend growth
    housekeeping hr human icu industry infrastructure it learning legal logistics machine
    maintenance management marketing mobile operations payments people planning platform practice
    procurement product quality reception regulatory relations research resources retail returns
    risk sales science security service services software strategy success support tax team
    technology unit warehouse web`,
};
