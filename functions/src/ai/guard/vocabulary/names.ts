import { compileWords, joinLists } from './patterns';

/** Can be added to a name without changing it. */
export const LEGAL_FORM = compileWords`ltd limited plc llp llc inc corp corporation co company group pvt private pty gmbh ag
  kg ev sa sas sarl sl groupe grupo`;

export const VENDOR = compileWords`microsoft ms amazon adobe apache`;

export const NAME_LINK = compileWords`of de del du des d fur sobre the la l el der`;

/** The form of a German noun or an English verb. */
export const COMMON_FORM = /^\p{Lu}(?:.{12,}|.*(?:ung|en|ed))$/u;
/** As in "B2B", "eDiscovery", "CapEx", "KPIs" and "Li". */
export const ABBREVIATION = /\d|^\p{Ll}\p{Lu}|^.{1,3}\p{Lu}.{0,2}$|^[^a-z]+s?$|^..?$/u;
/** As in "R300m" and "CV", but also in the known names "BP" and "G4S". */
export const CODE = /\d|^..?$/;
/** Follows a maker's name, as in "Airbus A320". */
export const MODEL_NUMBER = /^[A-Z]+\d/;
export const PLURAL_ACRONYM = /^[A-Z]+s$/;

/** Ends the text before the name of an organisation on whose staff the writer is. */
export const STAFF_LEAD_IN = joinLists(
  /\b(?:work(?:s|ed|ing)|employed|hired|recruited(?= by)|interned|served|years|stint|role|in-house) (?:at|for|by) $/,
  /\b(?:formerly|previously|currently|employed|apprenticed|career|been|started|began|my time) with $/,
  /\b(?:(?:staff|payroll|employee) (?:of|at)|seconded to|joined|ex-?|former|one-time|ehemalige\w*|fruhere\w*)(?: the)? $/,
  /\b(?:(?:mein\w*|beim)(?: \w+)? arbeitgeber|der firma|(?:mitarbeiter\w*|angestellter?) (?:von|de[rs])) $/,
  /\b(?:trabaj\w+ (?:en|para)|travaill\w+ (?:chez|pour)|m\w+ emple?(?:oyer|oyeur|ador)|(?:ancien(?:ne)?|salariee?|\w*emplead[oa]) d(?:el?|u|')(?: la)?) $/,
);
/** Captures a singular word that is the whole object of "worked for". */
export const WORK_OBJECT = /work\w+ for (\w+[^s\W])(?:\.?$| (?:in|on|as|and \w+(?:s|ed)) )/i;
export const WORKPLACE_LEAD_IN =
  /\b(?:(?<!(?:skilled|good|strong|adept|expert|excels?|aimed) )at|inside|beim?|chez|au sein d[eu']?)(?: the| de[nr]| la| l')? $/;
/** As in "agreed with the manager at Litware". */
export const CONTACT_LEAD_IN = /\b(?:with|to) the(?: \w+){1,2} at $/;
export const STAFF_MEMBER = compileWords`alum alumna alumnus veteran employee staffer mitarbeiter(?:in)?`;
export const WORKPLACE = compileWords`plant factory office branch store site team staff payroll warehouse depot yard hub
  kitchen clinic ward lab laboratory department division unit headquarters`;
export const THIRD_PARTY_ROLE = compileWords`owned backed funded sponsored operated supplied supplier subcontractor`;
export const CLIENT_LINK = compileWords`for fur pour para to`;
export const TOOL_LEAD_IN =
  /\b(?:i[mn]|on|using|uses?|via|sous|sur|mittels|mediante|(?:experienced?|knowledge) (?:with|of))(?: \w+(?:,| and))* $/;
export const WITH = compileWords`with mit avec con`;
export const STUDY = compileWords`stud* es?tudi* read~ educat* learn* graduat* alum* train* cours* curs* *kurs degree school
  titul* recibi form[eé]* forma[ct]ion dipl* *abschluss *bild* *schulung`;
