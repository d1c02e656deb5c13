/** Soft skills with the deeds that show them, and activities common to every trade. */
export const PERSONAL_SKILLS = `
leadership, lead a team, team lead, manage a team, team management, people management,
  line management, manage staff, staff management, manage people, lead people, lead others,
  direct reports, führung, teamleitung, leitung, encadrement, encadrer, management d'équipe,
  gestion d'équipe, liderazgo, liderar, gestión de equipos, people manager, führungserfahrung,
  führungsverantwortung, personalverantwortung, manager une équipe, leading others, leader
  > supervise, headed, in charge, charge nurse, captain, foreman, chargehand, deputy, delegate,
  appraisal, rota, mentor, chaired, chef d'équipe, responsable, dirigir, diriger, jefe, encargado,
  a cargo, vorarbeiter, mitarbeitende, collaborateurs, hired, one to ones, brigade,
  second in command
supervise, oversee, oversight, aufsicht, beaufsichtigen > lead, in charge, charge nurse, foreman,
  team lead, manage a team, assessor, mentor, shift leader
mentor, coach, preceptor, develop others, develop staff, staff development, develop people, tutorat,
  tuteur, tutorizar, anleiten, einarbeiten, praxisanleiter, less experienced, junior colleagues,
  development of colleagues, help others grow, guidance, nachwuchs > train, onboard, induction,
  apprentice, junior, trainee, intern, new starter, new hire, graduate, student, assessor,
  supervise, buddy, promoted, teach, pair programming, paired, shadowing, orientation, feedback,
  betreuen, accompagner
train, schulen, schulung, ausbilden, unterweisen, formation, capacitar, upskill, trainer > teach,
  mentor, workshop, onboard, induction, new starter, new hire, apprentice, super user, instruct,
  webinar, session, taught, plan de formation, développement des compétences
apprentice, trainee, auszubildende, azubi, lehrling, apprenti, alternant, stagiaire, aprendiz,
  becario
teamwork, team player, team work, work in a team, part of a team, work within a team, team member,
  team oriented, team environment, collaborate, cooperate, work with others, teamfähig, teamgeist,
  teamplayer, teamarbeit, zusammenarbeit, travail en équipe, travailler en équipe, esprit d'équipe,
  trabajo en equipo, work as part, team spirit, supportive colleague, works well with,
  collaboratively > worked closely, partnered, jointly, cross functional, colleague, coworker,
  member, liaise, committee, helped, paired, covered for, squad, crew, team, gemeinsam, kollegen,
  équipe, collègue, equipo, compañero, junto, multidisciplinary, handover, agreed with, supported,
  huddle, working group, cover, worked alongside, worked with
cross functional, multidisciplinary, multi disciplinary, interdisciplinary, mdt, multi agency,
  cross team, across teams, across departments, other departments, other teams, other professionals,
  interdisziplinär, abteilungsübergreifend, pluridisciplinaire, transverse, multidisciplinar,
  multi skilled, non engineers, other disciplines, other functions > liaise, partnered,
  worked closely, collaborate, jointly, ward round, stakeholder, meetings, handover,
  case conference, worked with
communication, communicator, articulate, kommunikation, kommunikationsstark, aisance relationnelle
  > present, explain, write, brief, liaise, negotiate, teach, train, advise, speak, talk,
  newsletter, interview, interpret, workshop, facilitate, complaint, chaired, handover, updates,
  meeting, relatives, phoned, translated, article, reassured, calmed, answered, informer, informar,
  beraten, abstimmen, klären, échanger
explain, erklären, erläutern, expliquer, explicar, non technical, plain english, plain language,
  non specialist, non finance, vulgariser, communicate complex, non experts, lay audience > present,
  teach, train, brief, workshop, guide, advise, showed, walk through
presentation, public speaking, präsentation, vortrag, prise de parole, hablar en público, ponencia
  > speak, talk, speaker, conference, pitch, brief, webinar, keynote, demo, lecture, meetup,
  workshop
write, written communication, schreiben, verfassen, schriftlich, rédiger, rédaction, rédactionnel,
  redactar, redacción, escrito > authored, draft, publish, report, article, newsletter, blog, guide,
  documentation, proposal, edit, copywriting, manual, rewrite, minutes
interpersonal, people skills, rapport, relationship, relationship building, relationnel,
  don de gentes, sozialkompetenz, friendly, approachable, personable, outgoing, freundlich,
  trato humano, amable > liaise, stakeholder, client, trust, partner, account management, families,
  parents, mentor, negotiate, retained, regulars, repeat business, complaint, customer, greeted,
  reassured, befriend
stakeholder, business partner, senior leadership, senior management, senior leaders, executive,
  c suite, c level, geschäftsführung, geschäftsleitung, fachbereich, parties prenantes, dirección,
  comité de direction, budget holder, opérationnels, fachabteilung, business users, métiers,
  áreas de negocio > board, director, ceo, cfo, cto, coo, vp, trustee, governor, department heads,
  budget holder, leadership team, steering, sponsor, liaise, vorstand, founder, investor, managers,
  partner, presented
negotiate, verhandeln, verhandlung, verhandlungsgeschick, négocier, negociar > renegotiate, deal,
  contract, agreed, terms, discount, settlement, tender, persuade, payment plan
influence, persuade, persuasive, convince, buy in, überzeugen, durchsetzungsvermögen, convaincre,
  convencer > negotiate, pitch, business case, win, adopted, proposed, lobbied, recommend, approval
problem solving, solve problems, problem solver, critical thinking, resourceful, problemlösung,
  lösungsorientiert, résolution de problèmes, resolución de problemas, resolutivo > troubleshoot,
  resolve, solve, fix, root cause, traced, diagnose, investigate, redesign, identified, workaround,
  tracked down, eliminate, lösen, résoudre, reduce, cut, bottleneck, cause, recovered, beheben,
  resolver
troubleshoot, fault finding, find faults, diagnose, debug, root cause, fehlersuche, fehleranalyse,
  störungsbehebung, dépannage, dépanner, recherche de pannes, averías > fault, traced, fix,
  breakdown, repair, investigate, tracked down, bug, outage, resolve, störung, beheben, panne
attention to detail, detail oriented, eye for detail, detail focused, accuracy, accurate,
  meticulous, thorough, precise, diligent, sorgfalt, sorgfältig, genauigkeit, gewissenhaft, rigueur,
  rigoureux, minutieux, atención al detalle, riguroso, meticuloso > error, audit, check, reconcile,
  proofread, discrepancy, mistake, spotted, catch, verify, inspect, zero, duplicate, tolerance,
  defect, snag, fehler, prüfen, erreur, écart, contrôler, revisar
organised, organisational skills, time management, manage time, prioritise, priority, multitask,
  multi task, workload, juggle, zeitmanagement, strukturiert, organisationstalent, gestion du temps,
  gestión del tiempo, manejo del tiempo, well organised, competing demands, sens de l'organisation
  > schedule, plan, coordinate, deadline, on time, rota, diary, caseload, at once, simultaneous,
  concurrent, parallel, triage, backlog, arranged, event
deadline, timely, termingerecht, fristgerecht, délai, plazo > ahead of schedule, early, turnaround,
  late, month end, sla, time and budget, time every
under pressure, calm, composure, resilience, stress, high pressure, belastbar, sous pression,
  sang froid, bajo presión, estrés, level headed, demanding, pressure, pression, presión,
  stressresistent > emergency, crisis, urgent, incident, outage, peak, busy, rapid response,
  de escalate, deadline, rush, short staffed, resuscitation, cardiac arrest, surge, vacant,
  understaffed, winter, pandemic, high season, temporada alta, haute saison, overdose, trauma,
  critical care, breakdown, covers, on call
fast paced, high volume, busy, dynamic environment, demanding environment > peak, rush, emergency,
  startup, covers, black friday, deadline, day, shift, hour, night, daily, morning, high season,
  surge
adaptable, adapt, flexible, flexibility, versatile, ambiguity, changing environment, flexibel,
  polyvalent, polivalente > covered, switched, redeployed, transition, relief, float, retrained,
  short notice, vertretung, remplacement, stepped in, stepped up
initiative, proactive, self starter, self motivated, ownership, entrepreneurial, eigeninitiative,
  force de proposition, iniciativa, can do, drive change, hands on attitude > introduce, set up,
  launch, founded, started, proposed, volunteer, pioneered, created, from scratch, suggested, pilot,
  adopted, devised, initiated, spotted, own idea, proposer, vorschlagen, aufbauen
independent, autonomous, autonomy, unsupervised, minimal supervision, without supervision,
  without direct supervision, lone working, work alone, selbstständig, selbständig, eigenständig,
  eigenverantwortlich, self directed, self sufficient, autonomía > sole, solo, alone, single handed,
  freelance, self employed, caseload, home visits, allein, seul, independently
introduce, implement, roll out, rollout, einführen, einführung, umsetzen, mettre en place,
  mise en place, mis en place, déployer, implantar, poner en marcha > launch, set up, migrate,
  go live
creative, creativity, innovate, ideas, kreativ > design, invented, created, concept, campaign,
  prototype, patent, devised, redesign, award
continuous improvement, process improvement, improve processes, optimise, streamline, efficiency,
  quality improvement, service improvement, kvp, prozessoptimierung, verbesserung,
  amélioration continue, mejora continua > lean, six sigma, kaizen, automate, reduce, cut, redesign,
  saved, simplified, 5s, shortened, halved, pilot, checklist, senken, réduire, reducir, reduje
conflict resolution, resolve conflict, conflict, de escalate, difficult situations,
  difficult conversations, challenging situations, mediate, konflikt, conflit, conflicto
  > complaint, dispute, grievance, calmed, defused, angry, aggressive, upset, escalation,
  distressed, disciplinary
decision making, make decisions, judgement, judgment, entscheidung, prise de décision,
  toma de decisiones > decide, triage, prioritise, assess, escalate, recommend, approve, in charge,
  choose
analytical, analyse, analizar, análisis, analítico > investigate, root cause, model, forecast,
  insight, trend, evaluate, statistics, variance, research, identified, auswerten
empathy, empathetic, compassion, caring nature, caring attitude, kindness, patience, dignity,
  einfühlungsvermögen, bienveillance, écoute, paciencia, listen, person centred, patient centred,
  bedside manner, sensitivity > comfort, end of life, bereaved, reassured, distressed, counsel,
  dementia, emotional support, befriend, anxious, vulnerable, relatives, bad news, grief, duelo,
  deuil, acompañar, accompagner, consoled
reliable, dependable, punctual, timekeeping, time keeping, work ethic, zuverlässig, pünktlich,
  fiable, ponctuel, puntual, trustworthy, honest, keyholder, key holder > attendance, trusted,
  never missed, without missing, opened and closed, opening and closing, takings, keys, never late
confidential, discretion, discreet, integrity, sensitive information, vertraulich, diskretion,
  confidencial > data protection, sensitive, personnel files, medical records, safeguarding, payroll
willing to learn, eager to learn, quick learner, fast learner, learn quickly, learn new, curious,
  curiosity, growth mindset, professional development, continuous learning, cpd, lernbereitschaft,
  weiterbildung, fortbildung, curieux, ganas de aprender, keep up to date, stay current,
  self development > self taught, learnt, taught myself, course, certificate, retrained, conference,
  evening class, bootcamp
results driven, results oriented, target driven, goal oriented, target, quota,
  key performance indicator, zielorientiert, ergebnisorientiert, objectif, objetivo,
  orientación a resultados, kpi, competitive, high achiever > exceeded, beat, top performer,
  increased, grow, revenue, attainment, übertreffen, dépasser, superar, president's club, ranked,
  award, above plan, goal
strategy, vision, estrategia > roadmap, business plan, long term, positioning, expansion, year plan
commercial awareness, commercial acumen, business acumen, commercially minded, commercially aware,
  unternehmerisch > margin, profit, revenue, p&l, pricing, cost, sales, business case
plan, planen, planifier, planificar, planification > schedule, roadmap, timeline, organise, forecast
coordinate, koordinieren, coordonner > organise, schedule, liaise, arrange
schedule, rota, roster, shift planning, staffing, dienstplan, schichtplan, einsatzplanung,
  cuadrante, planning des équipes, planificación de turnos, labour planning, workforce planning
shift work, work shifts, shift pattern, rotating shifts, night shift, weekend, unsocial hours,
  evenings, schichtarbeit, schichtdienst, schichtbetrieb, horaires décalés, turnos, travail posté,
  horaires postés, nights, holidays > nights, shift, on call, schicht, nuit, noche, 3x8, 2x8,
  saturday, sunday, overnight
on call, out of hours, call out, standby, rufbereitschaft, bereitschaftsdienst, astreinte, guardias
  > pagerduty, incident
numeracy, numerate, numerical, maths, math, mathematics, quantitative, zahlenverständnis,
  mathematik, matemáticas > statistics, physics, economics, accounting, calculate, budget,
  cash handling
research, forschung, recherche, investigación > study, survey, interview, thesis, dissertation,
  publish, literature review, experiment, phd, paper
documentation, record keeping, keep records, maintain records, accurate records, paperwork,
  charting, dokumentation > records, notes, log, manual, runbook, procedure, guide, wiki,
  confluence, report
report, bericht, reporting, informe, tableau de bord > dashboard, board pack, management accounts,
  kpi, summary, auswertung, suivi
diversity, inclusion, inclusive, equality, dei, edi, equal opportunities, multicultural,
  cultural competence, diverse backgrounds, diverse populations, interkulturell, diversidad
  > accessibility, refugee, underrepresented, eal, interpret, disability, special educational needs,
  outreach, bias
volunteer, voluntary, ehrenamt, bénévole, voluntariado
remote, distributed team, work from home, homeoffice, télétravail, teletrabajo > time zones, async
travel, reisebereitschaft, déplacements, viajar > territory, field based, site visits, abroad
computer literate, computer literacy, computer skills, IT skills, IT literate, IT systems,
  digital skills, pc, ict, edv, outils informatiques, informática > microsoft office,
  google workspace, software, crm, erp, electronic health record, learning management system, cmms,
  warehouse management system
microsoft office, ms office, office suite, office 365, microsoft 365, m365, o365, office software,
  pack office, bureautique, ofimática, paquete office > excel, word, powerpoint, outlook, sharepoint
google workspace, g suite > google docs, google sheets, gmail
spreadsheet, spread sheet, tabellenkalkulation, tableur, hoja de cálculo > excel, google sheets,
  pivot table, vlookup, xlookup, vba, macro, power query
excel > pivot table, vlookup, xlookup, vba, power query, spreadsheet
driving licence, driver's license, führerschein, fahrerlaubnis, permis de conduire, permis b,
  carnet de conducir, carné de conducir, permiso de conducir, licencia de conducir > hgv,
  clean licence, van
first aid, first aider, erste hilfe, ersthelfer, premiers secours, secourisme, sst,
  primeros auxilios > basic life support, defibrillator
physically fit, physical fitness, physical work, lift, stamina, körperlich, port de charges
  > manual handling, loaded, unloaded, labourer, carried
`;
