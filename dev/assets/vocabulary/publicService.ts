/** Education, social work, charities, government, law and security. */
export const PUBLIC_SERVICE = `
teach, instruct, educator, unterricht, lehrer, lehrkraft, enseigner, professeur, enseñar, docente,
  profesor, impartir, maestro, docencia, pädagogisch, pédagogie > lesson, class, classroom, tutor,
  lecture, pupil, curriculum, train, tutorizar, student
qualified teacher status, qts, qualified teacher, teaching qualification, teaching licence,
  teaching certificate, teaching credential, lehramt, capes > pgce, pgde, qtls, magisterio
pupil, student, learner, schüler, élève, étudiant, alumno, estudiante > class, children
children, young people, youth, kids, adolescent, teenager, kinder, jugendliche, enfant, jeunes,
  niños, menores > pupil, nursery, school, toddler, year olds, scout, paediatric
early years, eyfs, early childhood, preschool, nursery, kindergarten, childcare, kita, crèche,
  maternelle, petite enfance, educación infantil > toddler, reception class, erzieher
primary school, primary, elementary, ks1, ks2, key stage, grundschule, primaria > phonics, sats
secondary school, secondary, high school, middle school, ks3, ks4, key stage, gymnasium, lycée,
  secundaria > gcse, sixth form
higher education, university, college, hochschule, universidad > undergraduate, lecturer, faculty
special educational needs, special education, special needs, additional needs, SEN, SEND, sped,
  learning difficulties, learning disabilities, förderbedarf, necesidades educativas > autism, adhd,
  dyslexia, iep, senco, disability
individualized education program, individual education plan, iep, ehcp,
  education health and care plan
autism, autistic, asd, neurodiverse
english as an additional language, english as a second language, english language learners, eal,
  esl, esol, ell, efl > tefl, tesol, celta, new to english
classroom management, behaviour management, manage behaviour, challenging behaviour,
  positive behaviour > behaviour, exclusion, detention, restorative, de escalate, routines,
  disruption, team teach
curriculum, lesson plan, plan lessons, scheme of work, instructional design, lehrplan,
  programación didáctica > lesson, unit, syllabus, module, course design
differentiate, adapt teaching, adaptive teaching, mixed ability, individual needs
  > special educational needs, small group, intervention, scaffold, eal, gifted
assess, evaluate, beurteilen, bewerten, évaluer > marking, grading, moderation, screening, test
pupil progress, student progress, attainment, student achievement, student outcomes, raise standards
  > results, grades, pass rate, scores, expected standard, reading age
literacy, reading > phonics, writing
phonics, early reading > read write inc, letters and sounds, little wandle, orton gillingham
parents, families, carers, guardians, relatives, eltern, angehörige, famille, familias, padres
pastoral, wellbeing, welfare > form tutor, head of year, counsel, safeguarding, attendance
extracurricular, extra curricular, enrichment, wider school life, life of the school,
  school community > club, trip, choir, after school, team coach, residential
learning management system, lms, vle, educational technology, edtech, e learning, online learning,
  technology to support learning, classroom technology > moodle, canvas, blackboard,
  google classroom, articulate storyline, seesaw, whiteboard, ipad, kahoot
safeguarding, child protection, adult protection, kinderschutz, protection de l'enfance > dsl,
  abuse, neglect, mandated reporter, vulnerable, at risk
background check, dbs, disclosure and barring, criminal record check, pvg, führungszeugnis
security clearance, sc clearance, dv clearance, vetting, top secret, sicherheitsüberprüfung
social work, social care, sozialarbeit, soziale arbeit, sozialpädagogik, travail social,
  trabajo social > msw, lcsw, caseload, child protection, foster
case management, caseload, casework > cases, care plan, referral
vulnerable, disadvantaged, at risk, complex needs > homeless, refugee, safeguarding, domestic abuse,
  addiction, disability, dementia
charity, nonprofit, non profit, not for profit, third sector, voluntary sector, ngo, gemeinnützig,
  ong > volunteer, fundraising, trustee, foundation, food bank, donor
fundraising, income generation, raise funds, spenden, collecte de fonds > donor, grant, raised,
  appeal, sponsorship, donation, major gift
bid, tender, proposal, rfp, grant application, grant writing, funding application, ausschreibung,
  appel d'offres, licitación > grant
public sector, government, civil service, local authority, öffentlicher dienst, fonction publique,
  administración pública > council, ministry, county, borough, municipal, federal, nhs
policy, procedure, sop, standard operating procedure, guideline, protocol, richtlinie > handbook
law, legal, legislation, statutory, recht, juristisch, droit, juridique, derecho, jurídico > llb,
  llm, solicitor, paralegal, contract, litigation, court, regulation, tribunal
solicitor, lawyer, attorney, counsel, rechtsanwalt, avocat, abogado > lpc, sqe, bar admission
litigation, dispute resolution, contentieux, litigio > court, trial, pleadings, disclosure,
  discovery, bundle, witness statement, hearing, tribunal, claim
legal research > westlaw, lexisnexis, case law, practical law
contract, agreement, vertrag, contrat, contrato > nda, lease, terms
conveyancing, real estate, property, immobilien, immobilier, inmobiliario > lease, tenant, lettings,
  landlord, land registry, mortgage
security guard, security officer, door supervisor, sicherheitsdienst, vigilante > sia, patrol, cctv
welfare benefits, benefits system, welfare rights > universal credit, pip, housing benefit,
  medicaid, snap
housing, homelessness, wohnungslos > tenancy, hostel, eviction, shelter, landlord
counselling, therapy, psychotherapy, therapeutic > cbt, motivational interviewing, dbt, emdr
`;
