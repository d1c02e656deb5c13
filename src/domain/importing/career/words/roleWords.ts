/** The nouns of job titles. Entries may be patterns. */
export const TITLE_WORDS = {
  en: `abstractor accountant actor actress actuary adjunct adjuster admin administrator adviser
    advisor advocate aesthetician agent agronomist aide ambassador anaesthetist analyst anchor
    anesthetist animator announcer appraiser apprentice apprenticeship arborist architect
    archivist artisan artist assembler assessor assistant assistantship associate asst attache
    attendant attorney auctioneer auditor author avp babysitter bailiff baker banker barback
    barber barista barmaid barman barrister bartender beautician bellman biller blogger
    boilermaker bookkeeper bouncer bricklayer broker builder bursar busboy busperson busser
    butcher buyer cabinetmaker caddie cadet caller cameraman candidate canvasser captain
    caregiver carer caretaker carpenter cashier caterer cco ceo cfo chair chairman chairperson
    chaplain chauffeur checker chef chemist chief chiropractor choreographer cio ciso cleaner
    clerk clinician cmo cna coach coder cofounder collector columnist commander commissioner
    communicator companion composer comptroller concierge conductor constable consultant
    contractor contributor controller coo cook coordinator copyeditor copywriter corporal
    correspondent counsel counsellor counselor courier cpo creator crew cto curator custodian
    cutter dad dancer dba dealer dean deckhand decorator delegate demonstrator dentist designer
    detailer detective dev developer dietitian diplomat director dishwasher dispatcher
    dispenser dj doctor doula drafter draftsman draftsperson draughtsman driver ecologist
    economist editor educationist educator electrician employee emt engineer entrepreneur
    enumerator envoy esthetician estimator evaluator evangelist examiner exec executive
    expeditor expert extern externship fabricator facilitator farmer farmhand fellow fellowship
    filmmaker finisher firefighter fitter florist foreman forester founder freelance freelancer
    fresher fundraiser gaffer gardener geek generalist geologist geoscientist glazier governor
    grader graphist greeter groomer groundskeeper guard guide guru hacker hairdresser
    hairstylist hand handler handyman hca head helper historian holder homemaker host hostess
    housekeeper houseman hygienist illustrator implementer influencer inspector installer
    instructor integrator intern internship interpreter interviewer investigator investor
    invigilator janitor jeweler joiner journalist keeper keyholder laborer labourer lancer
    landscaper lawyer lead leader leadman learnership lecturer liaison librarian lieutenant
    lifeguard lineman loader locksmith lpn lvn machinist maid maintainer maker manager marketer
    mason masseur master mechanic mediator medic member mentor merchandiser messenger mgr
    midwife minder miner minister model modeler modeller moderator mom mover mum musician nanny
    navigator negotiator nurse nutritionist observer officer ojt ombudsman operative operator
    optician optometrist orderly organiser organizer owner packer painter paralegal paramedic
    paraprofessional parent participant partner pastor pentester performer pharmacist
    phlebotomist photographer physician physicist physio picker pilot pipefitter placement
    planner plasterer player plumber porter postdoc postman practicum practitioner preacher
    preceptor prefect preparer presenter president principal processor proctor producer
    professor programmer promoter proofreader proprietor prosecutor provider provost
    psychiatrist publicist publisher purchaser quant quartermaster radiographer ranger realtor
    receptionist recorder recruiter referee referent registrar rep reporter representative
    researcher reservist resident retoucher reviewer rigger rn roofer runner sailor salesclerk
    salesgirl salesman salesperson saleswoman scaffolder scheduler scholar scientist screener
    screenwriter scribe sculptor sde sdet seamstress secretary seller senator sergeant server
    shadower shipper shopper singer sitter soldier solicitor solver sommelier sonographer
    sorter speaker specialist spokesperson sre stablehand staff staffer statistician steward
    stewardess stocker storekeeper storeman strategist student stylist subcontractor substitute
    superintendent supervisor surgeon surveyor svp swe sysadmin ta tailor taxer teacher
    technician technologist telecaller telemarketer teller tester tiler timekeeper toolmaker
    trader tradesman trainee traineeship trainer transcriber transcriptionist translator
    treasurer trucker trustee tutor typist umpire underwriter usher valet veterinarian
    videographer visitor visualiser visualizer volunteer vp waiter waitress waitstaff walker
    warden warehouseman warehouseperson washer webmaster welder woodworker worker wrangler
    writer \\w+(?:ologist|therapist|strator|ician|ographer)`,
  de: `abschlussarbeit aupair ausbildung aushilfe auszubildender? azubi barkeeper(?:in)? bedienung
    berufsausbildung ferialpraxis ferienarbeit freiberufler(?:in)? freiwilliger? fsj
    gesellschafter(?:in)? hiwi hospitation kinderbetreuung lehrling polizist(?:in)?
    praxissemester referendariat rezeptionist(?:in)? soldat studentenjob tatigkeit umschulung
    volontariat vorstand werkstudententatigkeit zimmerer zivildienst
    \\w*(?:arbeiter|assistent|berater|betreuer|designer|elektriker|entwickler|erzieher|fahrer|forscher|fuhrer|helfer|informatiker|ingenieur|jobber|kassierer|kellner|lagerist|lehrer|leiter|manager|mechaniker|meister|monteur|oniker|pfleger|physiker|planer|praktikant|programmierer|redakteur|referent|sanitater|sekretar|spezialist|student|techniker|tester|trainer|tutor|verkaufer|buchhalter|dozent|gestalter|architekt|arzt|koch)(?:in)?
    \\w*(?:kraft|kaufmann|kauffrau|fachmann|fachfrau|schwester|praktikum|angestellter?|beauftragter?|assistenz|leitung)
    (?:mini|neben|ferien)job (?:bachelor|master|studien|projekt)arbeit
    \\w*(?:administrator|analyst|analytiker|anwalt|anwarter|apotheker|assessor|ausbilder|backer|bauer|begleiter|betriebswirt|bote|chemiker|controller|direktor|disponent|doktorand|dolmetscher|einkaufer|empfanger|fachwirt|fotograf|friseur|gartner|grafiker|grunder|gutachter|hebamme|hospitant|inhaber|installateur|jurist|kommissionierer|konstrukteur|koordinator|kurier|laborant|lackierer|logistiker|maler|maurer|mentor|metzger|moderator|operator|optiker|promoter|prufer|referendar|reiniger|schlosser|schreiner|schweisser|sprecher|stipendiat|texter|therapeut|tischler|ubersetzer|vertreter|verwalter|volontar|wissenschaftler|zeichner|zusteller)(?:in)?
    \\w*(?:aushilfe|beamter?|beamtin|experte|expertin|gehilfe|gehilfin|geselle|hilfe(?<=(?:kuchen|nach|haushalts|buro|laden)hilfe)|mitglied|ologe|ologin|padagoge|padagogin|verantwortlicher?|vorsitzender?)
    (?:bachelor|diplom|master)and(?:in)? \\w*freiwilligendienst \\w*wehrdienst
    (?:aushilfs|neben|lehr)tatigkeit \\w+(?:agent|spieler|journalist|graf|leistender)(?:in)?
    \\w*reprasentant(?:in)? (?:bachelor|master)thesis`,
  fr: `aide alternance analyste animateurice architecte archiviste auxiliaire babysitting benevole
    bibliothecaire cariste cheffe commis comptable dentiste documentaliste emploi facteur garde
    gardien(?:ne)? gestionnaire graphiste hote(?:sse)? interimaire interne interprete
    inventoriste journaliste juriste kinesitherapeute macon maitre manoeuvre manutentionn?aire
    medecin membre mentore peintre pigiste pizzaiolo polyvalente? preposee? prestataire
    psychologue receptionniste responsable secretaire specialiste stage stages stagiaire
    standardiste styliste superviseur vacataire veilleur volontaire webdesigner
    (?:developp|vend|serv|livr|charg|employ|chauff|control|coiff|cherch|achet|profess|ingeni|programm|mont|soud|test)(?:eure?|euse|ee?)
    (?:administra|anima|audi|collabora|concep|conduc|coordina|direc|educa|fonda|forma|integra|moni|opera|prepara|redac|traduc|tu)t(?:eur|rice)
    (?:adjoint|agent|alternant|apprenti|assistant|attache|caissier|commercial|conseiller|consultant|cuisinier|enseignant|equipier|gerant|infirmier|magasinier|ouvrier|soignant|surveillant|teleconseiller)e?
    \\w+icien(?:ne)?
    (?:accompagna|ambassa|anima|appro|crea|cofonda|decora|dessina|distribu|edi|enque|evalua|illustra|inspec|installa|institu|instruc|media|modera|negocia|organisa|planifica|produc|realisa|repara|verifica)[td](?:eur|rice)
    (?:assembl|brancardi|convoy|couvr|dessin|emball|entrain|entrepren|expediti|manag|mainten|nettoy|plong|pos|recrut|regiss|sauvet|supervis|tourn|travaill|televend)(?:eur|euse)
    (?:banqui|bouch|boulang|brancardi|charpenti|coursi|menuisi|patissi|plombi|pompi|tresori|offici)ere?
    (?:associe|avocat|delegue|dirigeant|doctorant|etudiant|expert|intervenant|laborantin|president|referent|representant|salarie)e?
    (?:enque|anima)t(?:eur|rice) \\w*graphiste`,
  es: `agente albanil aprendiz asesoria asistente atencion auxiliar ayudante ayudantia azafat[ao]
    cadete capataz catedratic[ao] chofer comercial conserje contable contratista delineante
    dependient[ae] dibujante docente duen[ao] estudiante fisioterapeuta gerente guardia
    integrante jef[ae] lider miembro oficial pasante pasantia peon perito porter[ao] practica
    practicante practicas president[ae] quimic[ao] repositora? representante residente
    subdirectora? subgerente vigilante
    (?:administra|coordina|desarrolla|disena|educa|entrena|funda|investiga|opera|programa|reparti|repone|teleopera|trabaja|vende|conta|limpia)dora?
    (?:ases|audit|conduct|consult|direct|gest|instruct|monit|profes|promot|supervis)ora?
    (?:abogad|administrativ|arquitect|becari|cajer|camarer|cociner|ejecutiv|emplead|encargad|enfermer|ingenier|maestr|mecanic|meser|moz|operari|secretari|tecnic|voluntari)[ao]
    (?:anal|especial|recepcion|electric|almacen|period)ista
    (?:anima|auxilia|capacita|cobra|cofunda|colabora|compra|controla|crea|cuida|digita|empaca|encuesta|evalua|facilita|factura|forma|instala|maqueta|mercadea|modera|organiza|orienta|planifica|prepara|recluta|solda|verifica)dora?
    (?:edit|inspect|locut|product|redact|revis|traduct|tut)ora?
    (?:bibliotecari|bodeguer|carnicer|carpinter|carretiller|cientific|consejer|delegad|enfermer|expert|farmaceutic|fontaner|fotograf|informatic|jardiner|medic|mensajer|niner|obrer|panader|peluquer|propietari|psicolog|soci|tecnolog|tesorer)[ao]
    (?:capt[u]r|econom|estil|laborator|proyect|socorr|telefon|transport)ista \\w+olog[ao]
    (?:maquin|nutricion)ista (?:capta|monta|emprende)dora?`,
  pt: 'desenvolvedora? estagi(?:o|ari[ao]) assistente',
};

export const RANK_WORDS = {
  en: `senior junior sr jr deputy acting interim graduate temporary ii iii mid trainee fullstack
    frontend backend stack devops qa ux ui`,
};

export const SELF_EMPLOYMENT_WORDS = {
  en: 'free-?lanc self[-_]employed private_tutor',
  de: 'selb(?:st)?standig freiberufl',
  fr: 'independant auto-entrepr',
  es: 'autonom[ao] independiente',
};

export const JOB_TYPES = {
  en: 'internship apprenticeship freelance self[-_]employed',
  de: 'praktikum minijob nebenjob',
  fr: 'stage alternance',
  es: 'practicas pasantia',
};

export const EMPLOYMENT_TERMS = {
  en: '(?:(?:full|part)[-_]?time|permanent|contract|temporary|casual|seasonal|summer|fixed[-_]term)(?:_employment)?',
  de: `(?:voll|teil)zeit befristet unbefristet festanstellung (?:haupt|neben|frei)beruflich
    ehrenamtlich`,
  fr: `cd[id] int[eé]rim apprentissage saisonnier temps_(?:plein|partiel) mi-temps
    contrat_(?:pro|[eé]tudiant|de_professionnalisation|d.apprentissage)`,
  es: `tiempo_(?:completo|parcial) media_jornada jornada_(?:completa|parcial) medio_tiempo
    temporal indefinido`,
};

/** These introduce an employer. They match unfolded text, with the space that follows them. */
export const EMPLOYER_PREPOSITIONS = {
  en: '(?<![Ss]tay_|STAY_)(?:[Aa]t|AT)_(?:the_)?',
  de: '(?:[Bb]ei|BEI)(?:[mM]|_der|_DER)?_(?:Firma_|Fa\\._)?',
  fr: "(?:[Cc]hez|CHEZ)_ [Aa]u_sein_d(?:e_la_(?:société_)?|e_l['’](?:entreprise_)?|e_|u_|['’])",
  es: '(?:en|para)_la_empresa_',
};

/** The start of a header that is written as a sentence. */
export const JOB_INTRODUCTIONS = {
  en: '(?:I_)?(?:(?:currently|presently|have)_)?(?:work(?:ed|ing)|employed|associated)_(?:as(?:_an?)?|with|at|in|for) as_an? with',
  de: '(?:angestellt_|tätig_)?als',
  fr: 'en_tant_que',
  es: 'trabaj[eéo]_(?:como|en)',
};

export const LEGAL_FORMS = {
  en: `ab aps asa bhd co company corp corporation fzco fze inc incorporated jsc kft limited llc
    lllp llp lp ltd ojsc oy pc plc pllc pte pty pvt sdn sro tbk zoo`,
  de: 'gmbh ggmbh mbh ag kg ug ohg gbr ev kgaa eg gesmbh ek',
  fr: 'sa sas sasu sarl eurl sprl asbl scop snc',
  es: 'sl slu sll sac sau ltda sapi eirl saic sc',
  it: 'srl spa',
  nl: 'bv nv',
};

export const ORGANISATION_WORDS = {
  en: `advisors agency airline airlines airport airways alliance apartments architects army
    associates association authority automotive bakery bancorp bank bistro boutique brands
    brewery brothers builders bureau cafe cafeteria capital casino center centre chamber
    charity church cinema cinemas clinic club coalition collective commission committee commune
    conservancy consortium consultancy consultants consulting cooperative corps council county
    developers diner district dynamics electronics embassy engineers enterprise enterprises
    entertainment factory farm farms federation foods foundation gallery government grill group
    gym healthcare holdings homes hospice hospital hotel hotels industries infosystems infotech
    initiative inn insurance international investments kitchens lab laboratories laboratory
    labs league library lodge magazine market mart mills ministry motors museum navy networks
    nhs nursery organisation organization outfitters partners pharma pharmaceuticals pharmacy
    pizza pizzeria press productions properties pub publishing realtors realty resort resorts
    restaurant restaurants salon schools securities services shop society softech solutions
    steakhouse store stores studio studios supermarket systems takeaway tavern technologies
    telecom theater theatre township trust union ventures works`,
  de: `\\w*(?:klinik|klinikum|krankenhaus|(?<!netz)werke?|amt|verein|verband|gesellschaft|markt|stiftung|agentur|kasse|backerei|gruppe)
    stadt
    \\w*(?:anstalt|apotheke|bank|behorde|betriebe|buro|fabrik|genossenschaft|hotel|kammer|kanzlei|kindergarten|ministerium|praxis|spital|verlag|versicherung|werkstatt)
    autohaus bundeswehr firma gasthaus gemeinde kita landkreis lehrstuhl`,
  fr: `agence ambassade assurances atelier auberge banque boulangerie brasserie cabinet caisse
    chambre chu clinique commune compagnie conseil editions eglise entreprise etablissements?
    fondation garage groupe hopital hospitalier hypermarche laboratoire laboratoires librairie
    magasin mairie maison metropole ministere musee mutuelle pharmacie prefecture societe
    supermarche syndicat ville`,
  es: `agencia alcaldia almacenes asociacion ayuntamiento banco cafeteria clinica compania
    constructora consultora cooperativa corporacion despacho diputacion distribuidora editorial
    empresas? farmacia ferreteria fundacion gobernacion gobierno grupo hoteles industrias
    inmobiliaria inversiones laboratorios? ministerio municipalidad municipio museo
    organizacion panaderia restaurante sanatorio seguros servicios soluciones supermercados?
    talleres tiendas? transportes`,
};

export const DEPARTMENT_WORDS = {
  en: `accounting accounts administration advisory analytics and assurance audit back backend
    banking business care clinical cloud compliance corporate customer data delivery department
    design desk development digital division emergency end engineering entry finance financial
    front frontend graphic growth help helpdesk housekeeping hr human icu industry
    infrastructure it learning legal logistics machine maintenance management marketing mobile
    operations payments people planning platform practice procurement product quality reception
    regulatory relations research resource resources retail returns risk sales science security
    service services software strategy success support tax team technical technology unit
    warehouse web`,
  de: `abteilung buchhaltung einkauf entwicklung forschung informatik logistik personal produktion
    softwareentwicklung verkauf vertrieb verwaltung kundenservice kundendienst lager
    kommissionierung empfang gastronomie montage konstruktion`,
  fr: `achats communication comptabilite departement developpement direction informatique
    logistique pole qualite recherche vente accueil mise rayon manutention restauration soutien
    civique projet`,
  es: `administracion almacen area calidad compras contabilidad departamento desarrollo
    informatica logistica mantenimiento sistemas soporte ventas cocina limpieza diseno grafico
    programacion gestion proyectos produccion`,
};
