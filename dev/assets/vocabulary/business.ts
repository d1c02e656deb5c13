/** Finance, human resources, projects and office work. */
export const BUSINESS = `
accounting, bookkeeping, buchhaltung, buchhalter, rechnungswesen, buchführung, comptabilité,
  comptable, contabilidad, contable > ledger, month end, reconcile, accounts payable,
  accounts receivable, journal, management accounts, accounts assistant, qualified accountant
finance, finanzen, financier, finanzas > accounting, budget, forecast, treasury, audit, economics,
  fp&a
qualified accountant, chartered accountant, accounting qualification, certified public accountant,
  cpa, aca, acca, cima, bilanzbuchhalter, expert comptable > aat, cipfa, dcg, dscg
accounts payable, AP, purchase ledger, payables, kreditoren, comptabilité fournisseurs,
  cuentas a pagar, cuentas por pagar > supplier invoice, vendor invoice, payment run, invoice,
  eingangsrechnung
accounts receivable, AR, sales ledger, receivables, credit control, collections, debt collection,
  debitoren, mahnwesen, recouvrement, comptabilité clients, cuentas a cobrar, cobros,
  forderungsmanagement, impayés, impagados > overdue, debtor, aged debt, dso, chased, invoice,
  forderungen, mahnung, relance
invoice, billing, rechnung, facture, facturación
month end, monthly close, period end, financial close, closing process, close process,
  monatsabschluss, clôture, cierre > accrual, prepayment, journal, close, management accounts,
  year end
year end, statutory accounts, annual accounts, financial statements, financial reporting,
  jahresabschluss, bilan, liasse fiscale, cuentas anuales > balance sheet, management accounts,
  audit
general ledger, GL, nominal ledger, hauptbuch, comptabilité générale > journal, trial balance
reconcile, reconciliation, abstimmung, kontenabstimmung, rapprochement, lettrage, conciliación
  > ledger, bank account, bank statement, discrepancy, suspense account
accounting standards, gaap, ifrs, frs, hgb, international financial reporting standards,
  generally accepted accounting principles > revenue recognition, asc 606
tax, steuer, fiscal, impuesto, tributario, steuerrecht, fiscalité > vat, hmrc, irs, return,
  finanzamt
vat, value added tax, sales tax, umsatzsteuer, mehrwertsteuer, tva, iva
payroll, lohnabrechnung, gehaltsabrechnung, entgeltabrechnung, lohnbuchhaltung, paie, nómina > paye,
  adp, wages, payslip, pension, salary, bulletin, silae, löhne, gehälter, lohn, salaire,
  seguros sociales
budget, cost control, control costs, cost management, financial management, kostenkontrolle,
  presupuesto > p&l, spend, forecast, variance, cost, savings, margin
forecast, financial planning, fp&a, projection, prognose, prévision, controlling,
  contrôle de gestion > budget, financial model, variance, cash flow, scenario
financial model, valuation > dcf, forecast, scenario, business case
profit and loss, p&l, profitability, profit, rentabilité, rentabilidad > margin, turnover, revenue,
  ebitda
cash flow, treasury, cash management, liquidität, trésorerie, tesorería, working capital, liquidity
  > bank, cash, cash forecast
audit, wirtschaftsprüfer, commissaire aux comptes, auditoría > internal control, sox, inspection
internal control, sox, sarbanes oxley, financial control > segregation of duties, approval, audit,
  fraud
accounting software, accounting system, accounting package, finance system, buchhaltungssoftware,
  logiciel comptable, software contable > xero, quickbooks, sage, netsuite, datev, cegid, erp,
  contaplus
erp, enterprise resource planning, warenwirtschaft, mrp > sap, oracle, netsuite, dynamics, navision,
  odoo, workday, sage, infor, epicor
financial services, banking, bank, fintech, banque, banca > insurance, lending, mortgage, payments,
  loan
insurance, versicherung, assurance, seguros > claims, underwriting, broker, policyholder
compliance, regulation, regulatory, vorschriften, conformité, réglementation, cumplimiento,
  normativa > audit, data protection, anti money laundering, inspection, iso, fca, sox, osha, cqc,
  legislation
anti money laundering, aml, know your customer, kyc, financial crime, geldwäsche > due diligence,
  fraud
data protection, gdpr, privacy, hipaa, information governance, datenschutz, dsgvo, rgpd
risk, risiko, risque, riesgo > raid, mitigate, hazard, contingency
human resources, HR, people team, personnel, personalwesen, personalreferent, ressources humaines,
  RH, recursos humanos, rrhh > recruit, employee relations, cipd, shrm, onboard, payroll, hris
cipd, chartered institute of personnel and development
recruit, hire, talent acquisition, rekrutierung, personalbeschaffung, recrutement, reclutamiento,
  selección de personal, contratar > interview, candidate, vacancy, sourcing, headhunt, filled,
  bewerber
onboard, induction, orientation, new starter, new hire, new employee, new staff, einarbeitung,
  acogida
employee relations, labor relations, industrial relations, employment law, arbeitsrecht,
  droit du travail, droit social, relations sociales, derecho laboral, relaciones laborales,
  dialogue social, irp, works council > grievance, disciplinary, union, tribunal, redundancy, tupe,
  dismissal, absence, betriebsrat, cse, comité de empresa, kündigung, licenciement, despido
performance management, performance review, appraisal, manage performance, mitarbeitergespräch,
  entretien annuel, evaluación del desempeño > objectives, feedback, underperform, improvement plan
hris, hr system, hr software, human resources information system, sirh > workday, bamboohr,
  successfactors, personio, adp, peoplesoft, hibob, itrent, lucca, silae, factorial, sage hr
applicant tracking system, ats > greenhouse, lever, workable, taleo, icims, bullhorn
compensation, reward, benefits, remuneration, vergütung > salary, pay review, bonus, pension,
  pay band
learning and development, l&d, personalentwicklung > train, workshop, e learning
change management, manage change, organisational change, transformation, conduite du changement
  > restructure, migrate, roll out, merger, adoption, reorganise, tupe
project management, manage projects, project manager, project delivery, deliver projects,
  lead projects, programme management, projektmanagement, projektleitung, gestion de projet,
  chef de projet, gestión de proyectos > pmp, prince2, project, roll out, migration, milestone,
  gantt, coordinate, delivered
project, projekt, projet, proyecto
project management professional, pmp, project management certification,
  project management qualification > prince2, capm, apm
project management tool, project management software, planning tool > jira, asana, trello,
  ms project, microsoft project, monday, smartsheet, primavera, notion
supplier, vendor, third party, subcontractor, contractor, lieferant, dienstleister, fournisseur,
  prestataire, sous traitant, proveedor > agency, procurement, outsource, negotiate prices,
  wholesaler
procurement, purchase, buy, sourcing, einkauf, beschaffung, achat, approvisionnement, compras
  > supplier, tender, cips, purchase order, ordering
administration, admin, clerical, office support, secretarial, verwaltung, sachbearbeitung, büro,
  secrétariat > filing, diary management, data entry, minutes, reception, correspondence,
  office manager
diary management, calendar management, diary, calendar, appointment, terminplanung, termine, agenda,
  rendez vous, citas > booking, schedule, outlook, meetings
travel arrangements, arrange travel, book travel, travel booking, reiseplanung > itinerary, flights,
  visa
minute taking, take minutes, minutes, protokoll, compte rendu, actas
data entry, typing, keyboard skills, datenerfassung, saisie > wpm, entered, keyed, records, database
reception, front desk, front of house, switchboard, empfang, accueil, recepción > visitor, greeted,
  check in
executive assistant, personal assistant, EA, PA, assistenz, assistant de direction
event, veranstaltung, événement, evento > conference, wedding, trade show, exhibition, festival,
  gala, offsite, webinar, banquet, messe, salon, feria
business administration, business studies, business management, betriebswirtschaft, bwl,
  kaufmännisch, wirtschaftswissenschaft, administración de empresas, ADE > mba, bba, economics,
  commerce, kaufmann, kauffrau
consulting, consultancy, advisory, advise, advice, beratung, beraten, conseil, asesorar, conseiller
  > recommend, accompagner, guided
startup, start up, scale up, early stage > founder, seed, series
mergers and acquisitions, m&a > due diligence, acquisition, merger
consolidation, group reporting, konsolidierung > intercompany, subsidiaries
fixed assets, anlagenbuchhaltung, immobilisations > depreciation, capex
variance analysis, budget versus actual, abweichungsanalyse > overspend, variance, commentary
agency, agentur, agence, agencia
facilities, facility management, office management > office move, contractor, supplies, lease
`;
