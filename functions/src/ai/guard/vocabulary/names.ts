// Employers cannot be listed, but most other things that are written with a capital can.
import { compileWords } from './patterns';

export const LEGAL_FORM = compileWords`ltd limited inc llc llp plc corp corporation co pvt pty pte g?gmbh ag kg ev se
  sa sas sarl sl`;

/** Can be added to a name without changing it, as in "Microsoft Excel" and "Northwind Ltd". */
export const OPTIONAL_NAME_PART = compileWords`microsoft ms adobe apache ltd limited inc gmbh`;
export const SCHOOL_NOUN = compileWords`universi* college *hochschule`;
export const ORGANISATION_NOUN = compileWords`group holdings partners associates bank hospitals? infirmary clinic
  trust council universi* college schools? academy institut[eo]? institution association society foundation airlines
  airways consulting company industries technologies foods motors hotel(?:e?s)? stores army corps navy regiment
  ministry authority agency city county police labs studios? brewery gruppe *klinik(?:um|en)? *krankenhaus *spital
  *hochschule *werke autohaus stiftung kanzlei firma stadt groupe banque hopital chu clinique ecole lycee cabinet
  mairie ministere societe agence chambre grupo banco clinica colegio ayuntamiento ministerio camara fundacion agencia`;

/** Employers whose spelling does not show them to be names: initials, common words, and any in German. */
export const KNOWN_EMPLOYER = compileWords`kpmg pwc ey bdo deloitte accenture mckinsey bcg ibm hsbc barclays bbc bt bp
  ge gsk dhl ups fedex nasa raf hmrc unicef nike adidas sony ford toyota disney netflix uber costco starbucks argos
  asda waitrose bupa dpd boots shell amazon apple tesco walmart unilever nestle ikea pfizer hilton marriott vodafone
  airbus sparkasse (?!daten|werk).{4,}bank siemens bosch bmw audi daimler mercedes volkswagen vw porsche basf bayer
  allianz telekom lufthansa aldi lidl rewe edeka zalando schenker charite caritas diakonie malteser johanniter awo drk
  aok helios asklepios migros coop ubs sbb obb sncf edf ratp bnp axa orange carrefour renault bbva santander inditex
  telefonica mercadona`;

/** The last word of a job title in English and German, and the first in French and Spanish. */
export const ROLE_NOUN = compileWords`(?!*(?:sector|order|over|paper|center|water|quarter|supplier|customer|provider|user|partner|kinder)$).{3,}(?:er|or|ist|ian)
  analyst accountant assistant consultant agent architect associate apprentice chef coach clerk executive head intern
  lead nurse midwife mechanic operative president professional representative trainee paramedic expert
  .{3,}(?:erin|istin|mann|frau|kraft|eur|euse|trice|ien|ienne|iere|ora|ista|er[oa]) comptable responsable docente
  gerente tecnic[oa]`;

/** Departments, sectors, methods, occasions and languages, which are capitalised out of habit. */
export const COMMON_NAME = compileWords`sales operations human resources legal product procurement compliance payroll
  accounts customer services? success support board leadership teams? department committee office directors? quality
  supply chain retail health care safety emergency intensive unit senior junior chief vice key stage year grade level
  band month end present big four fortune ftse hr it qa pr ceo cfo cto coo vp b2[bc] saas fmcg smes? kpis? icu a&e nhs
  agile scrum lean kanban kaizen sigma devops michelin montessori ofsted covid christmas easter black *day january
  february march april may june july august *ember october jan feb mar apr jun jul aug sept? oct nov dec q[1-4]
  spanish french german italian portuguese arabic mandarin chinese polish dutch hindi welsh ressources humaines
  direction recursos humanos direccion atencion cliente navidad noel`;

/** A field of study. */
export const FIELD = compileWords`account(?:ing|ancy) administration aerospace architecture bio* business chemi*
  childhood civil commerce communications? comput(?:er|ing) criminology cyber* data design economics education
  electrical electronics? engineering english environmental finance geography history hospitality journalism law
  linguistics literature logistics management marketing math* mechanical medicine nursing nutrition pharmacy
  philosophy physics politic* psycholog* sociolog* software statistics tourism *informatik maschinenbau .{4,}technik
  *wissenschaft* *wirtschaft* bwl jura droit informatique comptabilite gestion economie international derecho economia
  ade informatica turismo ingeni*`;

export const PLACE = compileWords`(?:north|south|east|west)(?:ern|east|west)? central greater united kingdom states
  new uk us usa eu emea apac dach latam europ* america* afri[cq]* asi[ae]n? pacific britain british england scotland
  scottish wales ireland irish canad* australia* zealand india* germany france spain midlands midwest yorkshire london
  california texas florida york ohio oregon colorado deutschland osterreich schweiz bayern nrw berlin paris ile
  bretagne normandie espagne espana madrid andalucia cataluna`;

export const KNOWN_TOOL = compileWords`microsoft google adobe oracle sap salesforce aws azure linux unix windows
  android ios java *script python php kotlin golang scala *sql *db *js react angular vue django docker kubernetes
  terraform ansible jenkins git* kafka redis spark hadoop airflow databricks snowflake grafana prometheus splunk
  tableau looker qlik* excel powerpoint sharepoint pivot* jira confluence trello asana figma photoshop indesign canva
  hubspot marketo mailchimp zendesk servicenow workday netsuite xero quickbooks sage datev cegid navision *cad revit
  solidworks catia matlab cerner shopify wordpress facebook instagram linkedin tiktok youtube whatsapp`;

/** There is no dictionary for German, French or Spanish, so a common noun is told by its ending. */
export const NOUN_ENDING = compileWords`*(?:ung|heit|keit|schaft|ion|tat|ik|ur|nis|enz|anz|en|ern|eln|[b-kmpstz]e|[^g]le|[ue]re|ine|ia|dad|ica|to|do|[ao]s)
  *(?:bedarf|bau|kauf|trieb|dienst|arbeit|gang|lauf|fall|satz|schluss|trag|stand|wechsel|verkehr|handel|lager|versand|empfang)
  *(?:bereich|schutz|plan|start|zeit|schicht|tausch|zug|druck|markt|wesen|werk|werb|haus|heim|buro|praxis|personal|projekt)
  *(?:ment|ing|team|system|test|audit|event|[sxmp]port|ion|ale|ique)s?`;

export const COMMON_WORDS = [COMMON_NAME, PLACE, FIELD, ORGANISATION_NOUN, LEGAL_FORM];
