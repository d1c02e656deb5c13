// Each list holds English, German, French and Spanish, in that order.
import { createWordPattern } from './createWordPattern';

/** The writer had a share in the work. */
export const SHARED_PART = createWordPattern(`
  help~ assist~ assistance support* contribut* participat* part collaborat* partner(?:ed|ing) co jointly involved aided
  shadowed together
  mitge* mitarbeit mitwirk* mithilfe mitentw* mitorganis* mitbetreu* mitverantw* unterstutz* beteilig*
  teilgenommen teilnahme half geholfen gemeinsam* wirkte
  aide* particip* contribu* appui soutien soutenu
  ayud* apoy* colabor* asisti*`);

/** The writer was in charge of the work. */
export const LEADING_PART = createWordPattern(`
  led lead leads leading leader leadership head headed heading spearhead* drove drive drives driving
  owned owns owning ownership directed directing oversaw oversee* supervis* manage manages managed
  managing ran run runs running orchestrat* champion* pioneer* architected chaired
  responsible accountable charge
  leit[eu]* geleitet *(?<!an)leitung *leiter *leiterin fuhrte fuhre fuhrung gefuhrt *verantwort* zustandig*
  steuer[etu]* gesteuert
  dirig* direction pilot[ea]* encadr* responsable mene* conduit* gere*
  lider* direccion encabe[cz]* gestione gestiono gestionando encargad* cargo`);

/** States a duty. It supports a leading part in a source, but claims none in a suggestion. */
export const RESPONSIBILITY = createWordPattern(
  `responsible zustandig* verantwortlich* encargad* cargo charge`,
);

/** Lowers the job title that follows it. */
export const JUNIOR_RANK = createWordPattern(
  `assistant junior deputy trainee associate apprentice acting stellvertretende*`,
);

/** A rank or a level, which only the same word in the source supports. */
export const RANK = createWordPattern(`
  senior principal chief director manager executive expert advanced fluent* native bilingual award*
  sole solely singlehandedly handedly independently unsupervised promoted promotion
  federfuhr* eigenverantwortlich* eigenstandig* allein* expert[ei]* fliessend* verhandlungssicher*
  befordert
  seule? bilingue courant promue?
  expert[oa] avanzad[oa] fluido nativ[oa] ascendid[oa] solitario`);

/** Introduces a result. */
export const OUTCOME = createWordPattern(`
  improv* increas* reduc* boost* enhanc* ensur* enabl* strengthen* accelerat* sav[ei]* cut
  cutting rais* lift* lower* grew grow* minimi* maximi* prevent* eliminat* earn* winning won exceed*
  achiev* generat* freeing faster better higher fewer zero
  verbesser* *steiger* erhoh* *senk* reduzier* beschleunig* sicherge* sicherstell* gewahrleist* damit
  dadurch wodurch *spart* gestarkt
  amelior* augment* redui* renforc* garanti* permett* permis acceler* favoris*
  mejor* aument* increment* reduj* logr* asegur* permiti* impuls* consigu* evit* ahorr* agiliz*`);

export const PERIODS = [
  `year* annual* jahr* ans annee* annuel* ano anos anual*`,
  `month* monat* mois mensuel* mes meses mensual*`,
  `week* woche* semaine* hebdo* semana*`,
  `day days daily tag tage* taglich* jour* quotidien* dia dias diari*`,
].map(createWordPattern);

/** Words of one group are alternatives for one another. They are marked, and never warned of. */
export const SYNONYM_GROUPS = [
  SHARED_PART,
  LEADING_PART,
  ...PERIODS,
  ...[
    `buil[dt]* creat* develop* design* produc[ei]* wr[io]t* author* draft* made mak[ei]* set establish*
     prepar* ready compil* assembl* engineered erstell* entwick* *bau[et]* aufbau entw[ou]rf* konzip*
     konzeption cree* concu* concept* concev* elabor* redig* redact* constru* cre[aeo] creacion desarroll* disen*`,
    `introduc* launch* implement* roll~ rollout set establish* start~ founded initiat* deploy* open~ einfuhr* eingefuhrt
     lanc* deplo* instaur* implant* lanz*`,
    `reduc* cutt?~ lower* decreas* short* fell fall* drop* down sav[ei]* trim* halv* *senk* reduzier*
     verkurz* verringer* redui* baiss* diminu* ramen* reduj* baj[aeo]* rebaj* disminu* recort* acort*`,
    `increas* rais* gr[eo]w* lift* boost* rose ris[ei]* improv* expand* *steiger* erhoh* verbesser*
     augment* hausse amelior* porte portant aument* increment* mejor* elev* subi*`,
    `rebuil* redesign* rework* revis* overhaul* revamp* rewr* optimi* streamlin* restructur* reorgani*
     refactor* uberarbeit* refon* redisen*`,
    `train* t(?:each|aught)* educat* coach* mentor* instruct* onboard* *schul[tu]* einarbeit* eingearbeitet
     angeleitet forme* formation formacion ensen* capacit* impart*`,
    `check* verif* review* inspect* audit* validat* confirm* monitor* track* measur* assess* test* *pruf*
     kontroll* uberwach* control* suiv* revis* comprob* seguimiento`,
    `respond~ response answer* handl* resolv* deal~ dealt address* fix* repair* correct* solv* troubleshoot* bearbeit*
     beantwort* beh[eo]b* trait* repon* respuesta* contest[eo] resol* repar* aten[dc]* atiend*`,
    `mov[ei]* migrat* transition* switch* transfer* umstell* umgestellt migrier* passage migr[ae]* traslad*`,
    `plann?~ planif* schedul* organi[sz]* coordinat* arrang* rota* geplant koordin* abgestimmt abstimm* geklart coordonn* coordin*`,
    `report* present* communicat* shar[ei]* brief* escalat* flag* bericht* inform*`,
    `record* log logg* document* maintain* updat* k(?:eep|ept)* pfleg* gepflegt erfass* tenu* saisi* registr*`,
    `car(?:e|ed|es|ing) look* betreu* zustandig* versorg* soin* cuid* aten[dc]*`,
    `f(?:ind|ound)* identif* detect* catch* caught spot* diagnos* discover*`,
    `w(?:on|in|inning) secur~ land~ gain* sign~ acquir* obtain* gew[oi]nn* obten* gagn* consegu* capt*`,
    `hir[ei]* recruit* starter* joiner* newcomer*`,
    `staff team* people person* employee* colleague* coworker* member* mitarbeite* kolleg* equipe*
     salarie* collaborateur* collegue* equipo* emplead* companer* trabajador* plantilla`,
    `customer* client* accounts? guest* shopper* kund* mandant*`,
    `supplier* vendor* provider*`,
    `student* pupil* learner* child* eleve* etudiant* alumn* estudiant*`,
    `cost* spend* expens* kosten ausgaben cout* depense* gasto*`,
    `sales revenue* turnover sold sell* verk[a]uf* vertrieb* vent[ae]s? vend[iosu]s?`,
    `math*`,
    `night* overnight nacht* nuit* noche* nocturn*`,
  ].map(createWordPattern),
];
