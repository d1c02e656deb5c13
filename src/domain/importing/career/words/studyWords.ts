// Each entry is a pattern that matches from the start of a word.

export const SCHOOL_WORDS = {
  en: `academic_cent(?:er|re) academy bits board_of campus coll[ae]ges? conservato\\w+ coursera
    cuny faculty fakultet grammar$ iim instit\\w+ madras\\w+ mahavidyalaya mit nit nyu
    politechnika poly?techni\\w+ primary$ secondary$ seminary sixth_form skola suny uc ucla?
    udacity udemy uni\\w{1,3}sity univers\\w+ uniwersytet unversit\\w+ vidh?ya\\w*
    univ(?:ersi(?:t(?:y|ies|[aei]|at|aet|as|ei?t)|dade?))? (?:high)?schools? [in]?iit`,
  de: `bbs dhbw eth fh fom hak haw hs htbla htl htwg? hwr ihk institut kit lmu lyzeum osz rwth th
    tu tum uni vhs \\w*schule \\w*gymnasium \\w*kolleg \\w*akademie \\w*zentrum \\w+universitat
    \\w+schulen \\w+institut \\w*bildungswerk`,
  fr: `afpa centrale\\w* centre_de_formation cesi cfa cnam ecole ecoles efrei
    ens(?:a|am|i|ias|et)? epita epitech epsi esc esgi faculte greta hec iae iep insa iset iut
    lycee openclassrooms polytech sciences_po simplon supinfo ufr (?:groupe|complexe)_scolaire`,
  es: `academia cbtis cecyt\\w* centro cetis cifp colegio conalep duoc escuela facultad i\\.e\\.s
    ies inacap institucion instituto ipn liceo politecnic[ao] preparatoria sena senati
    tecnologico_(?:de|nacional) uba unam uned unidad_educativa universitari[ao] uoc utn`,
  nl: 'hogeschool lyceum',
  pt: 'escola faculdade fundacao',
  it: 'istituto scuola',
};

export const QUALIFICATION_WORDS = {
  en: `(?:bachelor|master)(?!arbeit) doctor associate(?:'?s)?_(?:of|in|degree) diplom degree
    certifica[td] i?gcse gce\\b [ao]\\W{0,3}levels? (?:advanced|ordinary)_level highers matric
    class_(?:xi*|1[02])\\b 1[02]th intermediate foundation_in
    (?:higher|senior)_secondary(?!_school) (?:under|post)[-_]?graduate nanodegree juris_doctor`,
  de: `(?:fach)?abitur matura \\w*schulreife mittlere_reife \\w*schulabschluss \\w*studium
    ausbildung umschulung lehre\\b magister promotion staatsexamen zertifikat berufsausbildung
    \\w*reifeprufung mittlerer_\\w*abschluss`,
  fr: `baccalaur bac\\b lis?cence brevet maitrise cycle_ing ingenieur titre_pro technicien mastere
    classes?_prepa cycle_prepa prepa\\b cpge\\b titre_rncp`,
  es: `licenciad licenciatura grado bachiller maestria ingenieria ingenier[oa]
    tecnic(?:[ao]\\b|atura) ciclo_formativo especializacion graduad[oa] pos?t?grado tecnologo
    educacion_(?:secundaria|primaria|media) secundari[ao]_complet`,
};

/** Stems of subjects of study. */
export const SUBJECT_WORDS = {
  en: `account administra arts?\\b biolog bootcamp business chemi commerce comput course data
    design develop econom electr engineering financ history law\\b literat manage market math
    mechani nursing physi program psycholog sciences? software stack statist studies web\\b`,
  de: '\\w*(?:informatik|technik|wissenschaft|wirtschaft|wesen|entwicklung|kurs) maschinenbau',
  fr: 'droit formation genie gestion informatique lettres reseaux',
  es: 'ciencias? contab curso derecho desarrollo diseno informatica sistemas',
};

export const GRADE_WORDS = {
  en: 'c?gpa cpi grades? percentage marks cum_laude (?:first|1st|second|2nd|third)[-_]class distinction merit',
  de: '\\w*note notendurchschnitt',
  fr: 'mention',
  es: 'promedio nota',
  it: 'voto',
  nl: 'cijfer',
};

/** Labels of the fields of a study, and headings of a table's columns. */
export const STUDY_LABELS = {
  en: `(?:title_of_)?qualifications?(?:_awarded)? degrees? course institut(?:e|ion) (?:high_)?school
    university college majors?(?:_in)? field(?:\\(s\\))?_of_study speciali[sz]ation concentration
    (?:final_)?grade`,
  de: '(?:angestrebter_)?abschluss(?:note)? note titel (?:hoch)?schule studiengang schwerpunkte? fachrichtung',
  fr: 'diplome etablissement specialites? filiere',
  es: 'titulo titulacion centro institucion especialidad carrera nota',
  it: 'voto',
  nl: 'cijfer',
};
