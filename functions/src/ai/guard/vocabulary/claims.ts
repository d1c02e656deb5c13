import { compileWords, joinLists } from './patterns';

/** The writer had a share in the work. */
export const SHARED_PART = compileWords`help~ assist~ assistance support* contribut* participat* part collaborat*
  partner(?:ed|ing) co jointly involved aided shadowed attended sat mitge* mitarbeit mitwirk* mithilfe mitentw*
  mitorganis* mitbetreu* mitverantw* unterstutz* beteilig* teilgenommen teilnahme half geholfen gemeinsam* wirkte
  aide* particip* contribu* appui epaul* soutien soutenu ayud* apoy* colabor* asisti*`;

/** The writer was in charge of the work. */
export const LEADING_PART = compileWords`led lead leads leading leader leadership head headed heading spearhead* drove
  drive drives driving owned owns owning ownership directed directing oversaw oversee* supervis* manage manages
  managed managing ran run runs running orchestrat* champion* pioneer* architected chaired responsible accountable
  charge leit[eu]* geleitet *(?<!an|beg)leitung *leiter *leiterin fuhrte fuhre fuhrung gefuhrt *verantwort* zustandig*
  steuer[etu]* gesteuert dirig* direction pilot[ea]* encadr* responsable mene* conduit* gere* lider* presidi* dirij*
  direccion encabe[cz]* gestione gestiono gestionando encargad* cargo`;

/** Claims a leading part only over work that was shared, unlike in "ran tests". */
export const HANDLING_VERB = compileWords`manag(?:e|es|ed|ing) ran runs? running drove driv~ mene* gere* gestion[eo]`;

/** States a duty. It supports a leading part in a source, but claims none in a suggestion. */
export const DUTY = compileWords`responsible zustandig* *verantwortlich* encargad* cargo charge`;

export const JUNIOR_RANK = compileWords`assistant junior deputy trainee associate apprentice acting stellvertretende*`;

/** A rank or a level, which only the same word in the source supports. */
export const RANK = compileWords`senior principal chief director manager executive expert advanced fluent* native
  bilingual awards? sole solely singlehandedly handedly independently unsupervised promoted promotion federfuhr*
  eigenverantwortlich* eigenstandig* allein* expert[ei]* fliessend* verhandlungssicher* befordert seule? bilingue
  courant promue? expert[oa] avanzad[oa] fluido nativ[oa] ascendid[oa] solitario`;

const DECREASE = compileWords`reduc* cutt?~ lower* decreas* short* fell fall* drop* down sav[ei]* trim* halv* *senk* reduzier*
    verkurz* verringer* redui* baiss* diminu* ramen* reduj* baj[aeo]* rebaj* disminu* recort* acort*`;

const INCREASE = compileWords`increas* rais* gr[eo]w* lift* boost* rose ris[ei]* improv* expand* *steiger* erhoh* verbesser* augment*
    hausse amelior* porte portant aument* increment* mejor* elev* subi*`;

const RESULT = compileWords`enhanc* ensur* enabl* strengthen* accel* minimi* maximi* prevent* eliminat* earn* winning won exceed* achiev* generat* freeing faster better higher fewer zero beschleunig* sicherge* sicherstell* gewahrleist* damit dadurch wodurch *spart* gestarkt renforc* garanti* perm[ei]t* permis favoris* logr* asegur* impuls* consigu* evit* ahorr* agiliz*`;

export const OUTCOME = joinLists(DECREASE, INCREASE, RESULT);

export const PERIODS = [
  compileWords`year* annual* jahr* ans annee* annuel* ano anos anual*`,
  compileWords`month* monat* mois mensuel* mes meses mensual*`,
  compileWords`week* woche* semaine* hebdo* semana*`,
  compileWords`day days daily tag tage* taglich* jour* quotidien* dia dias diari*`,
];

/** Words of one group are alternatives for one another. They are marked, and never warned of. */
export const SYNONYM_GROUPS = [
  SHARED_PART,
  LEADING_PART,
  compileWords`staff team* people person* employee* colleague* coworker* member* workforce mitarbeite* kolleg* equipe*
    salarie* collaborateur* collegue* equipo* colaborador* emplead* companer* trabajador* plantilla`,
  ...PERIODS,
  compileWords`buil[dt]* creat* develop* design* produc[ei]* wr[io]t* author* draft* made mak[ei]* set establish*
    prepar* ready compil* assembl* engineered erstell* entwick* *bau[et]* aufbau entw[ou]rf* konzip* konzeption cree*
    concu* concept* concev* elabor* redig* redact* constru* cre[aeo] creacion desarroll* disen*`,
  compileWords`introduc* launch* implement* roll~ rollout set establish* start~ founded initiat* deploy* open~
    einfuhr* eingefuhrt lanc* deplo* instaur* implant* lanz*`,
  DECREASE,
  INCREASE,
  compileWords`rebuil* redesign* rework* revis* overhaul* revamp* rewr* optimi* streamlin* restructur* reorgani*
    refactor* uberarbeit* refon* redisen*`,
  compileWords`train* t(?:each|aught)* educat* coach* mentor* instruct* onboard* *schul[tu]* einarbeit* eingearbeitet
    angeleitet forme* formation formacion ensen* capacit* impart*`,
  compileWords`check* verif* review* inspect* audit* validat* confirm* monitor* track* measur* assess* test* *pruf*
    kontroll* uberwach* control* suiv* revis* comprob* seguimiento`,
  compileWords`respond~ response answer* handl* resolv* deal~ dealt address* fix* repair* correct* solv* troubleshoot*
    bearbeit* beantwort* beh[eo]b* trait* repon* respuesta* contest[eo] resol* repar* aten[dc]* atiend*`,
  compileWords`mov[ei]* migrat* transition* switch* transfer* umstell* umgestellt migrier* passage migr[ae]* traslad*`,
  compileWords`plann?~ planif* schedul* organi[sz]* coordinat* arrang* rota* geplant koordin* abgestimmt abstimm*
    geklart coordonn* coordin*`,
  compileWords`report* present* communicat* shar[ei]* brief* escalat* flag* bericht* inform*`,
  compileWords`record* log logg* document* maintain* updat* k(?:eep|ept)* pfleg* gepflegt erfass* tenu* saisi*
    registr*`,
  compileWords`car(?:e|ed|es|ing) look* betreu* zustandig* versorg* soin* cuid* aten[dc]*`,
  compileWords`f(?:ind|ound)* identif* detect* catch* caught spot* diagnos* discover*`,
  compileWords`w(?:on|in|inning) secur~ land~ gain* sign~ acquir* obtain* gew[oi]nn* obten* gagn* consegu* capt*`,
  compileWords`hir[ei]* recruit* starter* joiner* newcomer*`,
  compileWords`customer* client* accounts? guest* shopper* kund* mandant*`,
  compileWords`supplier* vendor* provider*`,
  compileWords`student* pupil* learner* child* eleve* etudiant* alumn* estudiant*`,
  compileWords`cost* spend* expens* kosten ausgaben cout* depense* gasto*`,
  compileWords`sales revenue* turnover sold sell* verk[a]uf* vertrieb* vent[ae]s? vend[iosu]s?`,
  compileWords`math*`,
  compileWords`night* overnight nacht* nuit* noche* nocturn*`,
];
