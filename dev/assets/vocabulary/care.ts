/** Health care, social care and laboratory science. */
export const CARE = `
healthcare, health care, health sector, medical, clinical, gesundheitswesen, medizinisch, santé,
  sanitario, salud > nurse, hospital, patient, ward, clinic, nhs, pharmacy, physician, gp, care home
nurse, pflegefachkraft, pflegefachfrau, pflegefachmann, krankenpfleger, krankenschwester, pflege,
  infirmier, soins infirmiers, enfermero, enfermería > registered nurse, bsn, lpn, ward sister
registered nurse, rn, rgn, registered general nurse, nursing licence, nursing registration, nmc,
  nursing and midwifery council, examiniert, IDE, colegiado > staff nurse, charge nurse, rmn, nclex
post registration, post qualification, post qualifying, pqe > staff nurse, registered nurse,
  charge nurse, ward sister, midwife, social worker, solicitor, physiotherapist, pharmacist,
  accountant
certified nursing assistant, cna, nursing assistant, healthcare assistant, hca, care assistant,
  support worker, care worker, caregiver, pflegehelfer, aide soignant, auxiliar de enfermería, tcae
licensed practical nurse, lpn, lvn, licensed vocational nurse
hcpc, health and care professions council
hospital, acute, inpatient, secondary care, krankenhaus, klinik, klinikum, stationär, hôpital,
  hospitalier > ward, critical care, emergency department, med surg, infirmary, medical center, chu
critical care, intensive care, icu, itu, critically ill, high acuity, intensivstation,
  intensivpflege, réanimation, soins intensifs, uci, cuidados intensivos > ccrn, hdu,
  high dependency, ventilator, nicu, picu, ccu, vasoactive
emergency department, emergency room, accident and emergency, a&e, ER, ED, urgent care, notaufnahme,
  urgences, urgencias > triage, trauma, resuscitation, tncc
emergency, crisis, notfall, deteriorating, acutely unwell > rapid response, resuscitation,
  code blue, cardiac arrest, emergency department, sepsis, news2, first aid, evacuation, escalate
primary care, general practice, gp, family medicine, outpatient, ambulatory, hausarzt,
  atención primaria > practice nurse, health centre, clinic, emis, systmone, community nurse
community care, home care, home health, domiciliary, district nurse, ambulant, domicile, domicilio
  > home visits
care home, nursing home, long term care, residential care, assisted living, pflegeheim, ehpad,
  residencia
elderly, older people, older adults, geriatric, altenpflege, personnes âgées, personas mayores,
  geriatría, gériatrie, seniors, aged care, senioren > dementia, care home, frailty, falls, resident
dementia, alzheimer, demenz, démence, demencia, memory care, cognitive impairment
palliative, end of life, hospice, fin de vie, paliativo > syringe driver, bereaved, dying
paediatric, pädiatrie, kinderkrankenpflege > children, neonatal, nicu, picu, infant, PALS
maternity, obstetric, midwifery, midwife, labor and delivery, geburtshilfe > antenatal, postnatal
oncology, cancer, onkologie > chemotherapy, radiotherapy, tumour
cardiac, cardiology, cardiovascular, heart, kardiologie > ecg, telemetry, coronary
surgery, surgical, perioperative, theatre, operating room, chirurgie, bloc opératoire, quirófano,
  cirugía > postoperative, scrub, anaesthetic
postoperative, post operative, post op, post anesthesia, pacu, after surgery, recovery room
mental health, psychiatric, behavioral health, psychiatrie, salud mental > cbt, depression, anxiety,
  psychosis, self harm, suicide, counsel, camhs, rmn
cognitive behavioural therapy, cbt
substance misuse, substance abuse, substance use, addiction, drug and alcohol
chronic disease, long term conditions, chronic conditions, chronic illness, chronische erkrankungen,
  maladies chroniques, enfermedades crónicas > diabetes, asthma, copd, hypertension, heart failure
basic life support, bls, cpr, cardiopulmonary resuscitation, resuscitation, rcp,
  soporte vital básico, afgsu > advanced life support, immediate life support
immediate life support, intermediate life support, ILS
advanced life support, advanced cardiac life support, advanced cardiovascular life support, acls,
  ALS, soporte vital avanzado
pediatric advanced life support, PALS
electronic health record, electronic medical record, electronic patient record, ehr, emr, epr,
  clinical system, medical software, electronic charting, patient record system, dossier patient,
  historia clínica, dokumentationssystem, klinikinformationssystem, logiciel de soins > epic,
  cerner, meditech, emis, systmone, allscripts, athenahealth, rio, lorenzo, orbis, selene, dxcare,
  pointclickcare, eclinicalworks, nextgen
medication, medicines, drug, medikament, médicament, fármaco, medicación, drug administration
  > prescribe, dispense, pharmacy, insulin, pyxis, intravenous, dose, antibiotic, drug chart,
  tratamiento, traitement, tablets, meds
intravenous, IV, infusion, perfusion > cannulation, drip, central line, picc
venepuncture, venipuncture, phlebotomy, blood draw, draw blood, take blood, blood sample,
  blutentnahme, prise de sang, prélèvement, extracción > cannulation
wound care, wound management, tissue viability, wundversorgung, wundmanagement, pansement, plaies,
  heridas, curas > wound, dressing, ulcer, suture, úlcera, escarre, dekubitus, wunde
vital signs, observations, vitals, vitalzeichen, constantes > blood pressure, news2
electrocardiogram, ecg, ekg
immunisation, vaccination, vaccine, impfung, vacuna > flu clinic, injection, jab
cervical screening, cervical smear, cytology, smear, pap test
infection control, infection prevention, ipc, hygiene, higiene > hand hygiene, aseptic, sterile,
  mrsa, clabsi, decontamination, ppe, infection
ventilator, ventilation, beatmung > airway, intubation, tracheostomy, cpap
care plan, treatment plan, support plan, plan of care, pflegeplanung, plan de soins,
  plan de cuidados > discharge plan, assessment
personal care, activities of daily living, adl, grundpflege, toilette, aseo > bathing, washing,
  dressing, feeding, toileting
patient education, health promotion, health education, éducation thérapeutique > teach, advise,
  smoking cessation, self management, lifestyle
manual handling, moving and handling > hoist, lifting
clinical governance, clinical audit, evidence based, patient safety > audit, guideline, protocol,
  quality improvement, incident report, research, falls
physiotherapy, physical therapy, physio, kinésithérapie, fisioterapia > rehabilitation,
  manual therapy
rehabilitation, rehab, reablement, rééducation > exercise, mobility, stroke
musculoskeletal, msk, orthopaedic > back pain, knee, hip, shoulder, sports injury, fracture
neurology, neuro, neurological > stroke, parkinson, brain injury
radiology, imaging, radiography > x ray, mri, CT, ultrasound, pacs
pharmacy, pharmacist, apotheke, pharmacie, farmacia > dispense, prescription, gphc, ptcb
dental, dentist, zahnarzt, dentaire > gdc, chairside, orthodontic
veterinary, vet, animal, tierarzt > rcvs, dog, cat, equine, livestock
medical coding, medical billing, clinical coding > icd, cpt, claims
laboratory, lab, labor > assay, pcr, pipette, chromatography, microscopy, cell culture, specimen,
  lims
molecular biology, molecular techniques > pcr, qpcr, cloning, sequencing, crispr, western blot, dna,
  rna
chromatography, analytical chemistry, analytical techniques > hplc, GC, mass spectrometry, lc ms
good manufacturing practice, gmp, cgmp, bpf
good clinical practice, gcp, clinical trial, clinical research
regulated environment, regulated industry > gmp, glp, fda, mhra, fca, iso 13485, pharmaceutical,
  bank
life science, biological science, bioscience > biology, biochemistry, biomedical, microbiology,
  genetics
science, scientific, STEM, naturwissenschaft, ciencias > physics, chemistry, biology, mathematics,
  engineering, biochemistry
patient, patient care, direct care, bedside, paciente > resident, service user
patient assessment, clinical assessment, clinical judgement, clinical reasoning, triage, triaje
  > deteriorating, news2, sepsis, vital signs, diagnose
discharge, transition of care, entlassung, alta hospitalaria
respiratory, pulmonary > copd, asthma, ventilator, oxygen, inhaler, spirometry
renal, nephrology, kidney > dialysis
diabetes, diabetic > insulin, glucose, hba1c
prescriber, prescribing qualification, v300
medical terminology > anatomy, medical secretary, icd, clinic letters
nutrition, dietetics, ernährung > diet, feeding, malnutrition
`;
