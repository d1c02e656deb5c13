// Employers cannot be listed, but most other things that are written with a capital can.
import { LANGUAGE_NAMES } from '@/domain/importing/career/words/languageWords';
import { REGIONS } from '@/domain/importing/career/words/placeNames';
import * as tables from '@/domain/importing/career/words/roleWords';
import { compileTable, compileWords, joinLists } from './patterns';

export const LEGAL_FORM = compileTable(tables.LEGAL_FORMS);
export const ROLE_NOUN = joinLists(compileTable(tables.TITLE_WORDS), /^professional$/);

/** Can be added to a name without changing it, as in "Microsoft Excel" and "Northwind Ltd". */
export const OPTIONAL_NAME_PART = compileWords`microsoft ms amazon adobe apache ltd limited inc gmbh`;
export const SCHOOL_NOUN = compileWords`universi* college *hochschule`;
export const ORGANISATION_NOUN = joinLists(
  compileTable(tables.ORGANISATION_WORDS),
  SCHOOL_NOUN,
  compileWords`school academy institut* tu fh ecole lycee colegio city police company regiment`,
);

/** Employers whose spelling does not show them to be names: initials, common words, and any in German. */
export const KNOWN_EMPLOYER = compileWords`kpmg pwc ey bdo deloitte accenture mckinsey bcg ibm hsbc bbc bt bp ge gsk
  dhl ups fedex nasa raf hmrc unicef nike adidas sony ford toyota disney netflix uber starbucks argos dpd boots shell
  amazon apple tesco unilever nestle ikea pfizer hilton vodafone airbus bundeswehr sparkasse (?!daten|werk).{4,}bank
  siemens bosch bmw audi daimler mercedes volkswagen vw porsche basf bayer allianz telekom lufthansa aldi lidl rewe
  edeka zalando schenker charite caritas diakonie malteser johanniter awo drk aok helios asklepios migros coop ubs sbb
  obb sncf edf ratp bnp axa orange bbva`;

/** Sectors, methods and occasions, which are capitalised out of habit. */
export const COMMON_NAME = compileWords`payroll board leadership teams committee office directors? supply chain health
  safety intensive senior junior chief vice key stage year grade level band month end present big four fortune ftse qa
  pr ceo cfo cto coo vp b2[bc] saas fmcg smes? kpis? a&e nhs agile scrum lean kanban kaizen sigma devops michelin
  montessori ofsted covid christmas easter black *day january february march april may june july august *ember october
  q[1-4] ressources humaines recursos humanos direccion atencion cliente navidad noel`;

export const STUDY_FIELD = compileWords`account(?:ing|ancy) administration aerospace architecture bio* business chemi*
  childhood civil commerce communications? comput(?:er|ing) criminology cyber* data design economics education
  electrical electronics? engineering english environmental finance geography history hospitality journalism law
  linguistics literature logistics management marketing math* mechanical medicine nursing nutrition pharmacy
  philosophy physics politic* psycholog* sociolog* software statistics tourism *informatik maschinenbau .{4,}technik
  *wissenschaft* *wirtschaft* bwl jura droit informatique comptabilite gestion economie international derecho economia
  ade informatica turismo ingeni*`;

export const PLACE = joinLists(
  compileTable({ en: [...REGIONS].filter((name) => !name.includes(' ')).join(' ') }),
  compileWords`(?:north|south|east|west)(?:ern)? central greater united kingdom states new eu emea apac dach latam
    european american british scottish irish canadian australian indian midlands midwest london berlin paris madrid`,
);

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

export const COMMON_WORD = joinLists(
  COMMON_NAME,
  compileTable(tables.DEPARTMENT_WORDS),
  compileTable(LANGUAGE_NAMES),
  PLACE,
  STUDY_FIELD,
  ORGANISATION_NOUN,
  LEGAL_FORM,
);
