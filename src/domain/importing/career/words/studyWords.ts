// Each entry is a pattern that matches from the start of a word.

export const SCHOOL_WORDS = {
  en: `univ(?:ersi(?:t(?:y|ies|[aei]|at|aet|as|ei?t)|dade?))? coll[ae]ges? (?:high)?schools? institut(?:e|ion) academy poly?techni\\w+ conservato\\w+
    seminary campus faculty vidh?ya\\w* sixth_form secondary$ [in]?iit nit mit uc ucla?`,
  de: `\\w*schule \\w*gymnasium \\w*kolleg \\w*akademie \\w*zentrum institut eth tu fh th htl htwg? htbla
    \\w+universitat rwth dhbw ihk vhs`,
  fr: 'ecole lycee faculte iut iae cfa ufr cnam afpa greta centre_de_formation (?:groupe|complexe)_scolaire',
  es: 'escuela colegio instituto liceo facultad politecnic[ao] academia centro ies preparatoria',
  nl: 'hogeschool lyceum',
  pt: 'escola faculdade',
};

export const QUALIFICATION_WORDS = {
  en: `(?:bachelor|master)(?!arbeit) doctor associate(?:'?s)?_(?:of|in|degree) diplom degree certifica[td] i?gcse gce\\b
    [ao]\\W{0,3}levels? (?:advanced|ordinary)_level highers matric class_(?:xi*|1[02])\\b 1[02]th intermediate foundation_in
    (?:higher|senior)_secondary(?!_school) (?:under|post)[-_]?graduate`,
  de: `(?:fach)?abitur matura \\w*schulreife mittlere_reife \\w*schulabschluss \\w*studium ausbildung
    umschulung lehre\\b magister promotion staatsexamen zertifikat`,
  fr: 'baccalaur bac\\b lis?cence brevet maitrise cycle_ing ingenieur titre_pro technicien mastere',
  es: `licenciad licenciatura grado bachiller maestria ingenieria ingenier[oa] tecnic(?:[ao]\\b|atura)
    ciclo_formativo especializacion`,
};

export const GRADE_WORDS = {
  en: 'c?gpa cpi grades? percentage marks cum_laude (?:first|1st|second|2nd|third)[-_]class distinction merit',
  de: '\\w*note notendurchschnitt',
  fr: 'mention',
  es: 'promedio nota',
  it: 'voto',
  nl: 'cijfer',
};

export const QUALIFICATION_LABELS = {
  en: '(?:title_of_)?qualifications?(?:_awarded)? degrees? course',
  de: '(?:angestrebter_)?abschluss titel',
  fr: 'diplome',
  es: 'titulo titulacion',
};

export const INSTITUTION_LABELS = {
  en: 'institut(?:e|ion) (?:high_)?school university college',
  de: 'schule hochschule',
  fr: 'etablissement',
  es: 'centro institucion',
};

export const STUDY_FIELD_LABELS = {
  en: 'majors? field(?:\\(s\\))?_of_study speciali[sz]ation concentration',
  de: 'studiengang schwerpunkte? fachrichtung hauptfach',
  fr: 'specialites? filiere',
  es: 'especialidad carrera',
};
