/**
 * What comparing spellings cannot tell, such as that a BSc is a degree. Each entry reads
 * `name, other spelling > broader term, broader term;`. Capitals are required where they are written,
 * and `~` is an inflection.
 */
export const TERM_TABLE = `doctorate, doctoral, phd, dphil, edd, pharmd, doctor of, doktor~, doktortitel, promoviert~,
  doctorat, doctorado, docteur~ en, doctor~ en > postgraduate; masters, master, M2, mastere, maestria, magister,
  masterabschluss, masterprufung, masterstudium > postgraduate, bac 5; msc, MS, master~ of science > masters; MA,
  master~ of arts > masters; mba > masters; meng > masters; llm, master~ of laws > masters; postgraduate, posgrado,
  postgrado > degree; pgce > postgraduate, certificate; pgcert, postgraduate certificate, graduate certificate > postgraduate, certificate;
  pgdip, postgraduate diploma, graduate diploma > postgraduate, diploma; bachelor, bachelors, bachelorabschluss, bachelorstudium,
  bachelorprufung, undergraduate, bachelier~, licenciatura, licenciad~, grado > degree, bac 3; bsc, BS, bachelor~ of science > bachelor; BA,
  bachelor~ of arts > bachelor; bsn, bscn > bsc; beng > bachelor; llb, bachelor~ of laws > bachelor; diplomatura,
  diplomad~ en > degree; foundation degree, fdsc > degree; associate degree, associate of, AAS, ADN > degree;
  diplome d ingenieur, ingenieur~ diplom~, ecole d ingenieur~, dipl ing, diplom ingenieur~ > degree, bac 5;
  ecole de commerce > degree; bac 5 > bac 3; bac 3 > bac 2; bac 2; bts, btsa > bac 2; DUT > bac 2; bac, baccalaureat, bachillerato; bac pro,
  baccalaureat professionnel > bac; FP, formacion profesional, ciclo formativo; grado superior, cfgs,
  tecnic~ superior, ciclo superior > FP; grado medio, cfgm, ciclo medio > FP; abitur, matura,
  allgemein~ hochschulreife; EFZ, fahigkeitszeugnis, eidgenossisch~ fahigkeitszeugnis; fachausweis > certificate; hnc > certificate;
  hnd > diploma; GCSE, GCSEs > qualification; fachabitur > qualification; nvq > diploma; btec > diploma; qualified accountant; chartered accountant > qualified accountant,
  chartered; ACA > chartered accountant; acca > chartered accountant; cima > chartered accountant;
  CPA > qualified accountant, licence; RN, rgn, registered nurse > licence; CDL > licence;
  fachwirt, fachwirtin > qualification; meister~, meisterschule, meisterbrief, meisterprufung > qualification; betriebswirt~ > qualification;
  bilanzbuchhalter~ > qualification; notary > licence; journeyman > licence; sworn, assermente~, jurad~, beeidigt~,
  vereidigt~ > licence; fellow > qualification; ausbildereignung, aevo > qualification;

  honours, honors, hons; first class, 1st class, a first, a first class > honours; 2:1, upper second,
  upper second class, second class upper > honours class; 2:2, lower second, lower second class,
  second class lower > honours class; honours class, class honours; cum laude > honours; magna cum laude > cum laude;
  summa cum laude > cum laude;

  degree, degrees, university educated, studium, studiert~, hochschulabschluss, universitatsabschluss,
  studienabschluss, hochschulstudium > graduate; graduate, graduated, graduating, alumnus, alumna, alum, absolvent~,
  abschluss, diplome, diplomee, titulad~, titulacion, graduad~, egresad~ > qualification; diploma,
  diplom, dipl > certificate; certificate, certificates, cert, certified, certification~, credential~, credentialed,
  accredited, accreditation, zertifikat~, zertifiziert~, zertifizierung~, certificat~, certifi~, habilitation~,
  habilit~, habilitad~, habilitacion, certificated, certificad~, certificacion~, acreditad~, acreditacion > qualification; licence, licences, license~,
  licensed, licensure, registered, registration, lizenz, fuhrerschein, fahrerlaubnis, approbation, approbiert~,
  permit, permits, permis, licencia, permiso, carnet, carne, colegiad~, colegiacion > certificate; chartered, chartership,
  ceng > certificate; qualification, qualifications, qualified, qualifying, ausbildung, gelernt~, ausgebildet~,
  examiniert~, gepruft~, gepr, sachkunde, endorsement~, endorsed, designation, apprenticeship, qualifi~, titulo, titre de, titre professionnel, agree~ par, qualifikation, berechtigung, befahigungsprufung, befahigungsnachweis > training; course, courses, workshop, bootcamp, seminar, masterclass, kurs~, lehrgang~, schein, schulung~,
  weiterbildung~, fortbildung~, cours, curso~ > training; training, trained, geschult~, weitergebildet~, fortgebildet~, forme, formee, formation, formacion,
  formad~;

  Saint, St; mathematics, maths, math; hmrc, hm revenue customs, hm revenue and customs; agencia tributaria, hacienda,
  aeat; kubernetes, k8s; postgresql, postgres; javascript, JS; universitatsklinikum, uniklinik, uniklinikum; bwl,
  betriebswirtschaft, betriebswirtschaftslehre; CV, CVs, resume~; sme, smes, small and medium sized enterprises,
  small and medium sized businesses, pymes, pequenas y medianas empresas; fachhochschule, FH; handwerkskammer, HWK; scrum master; mini mba`;

/** Ends a German compound, such as "Informatikstudium", whose first part is its subject. */
export const COMPOUND_HEAD =
  /(?<=...)(?:(?:aus|fort|weiter)bildung|qualifikation|berechtigung|zertifikat|zertifizierung|studium|kurs|lehrgang|schulung|diplom|(?:fachwirt|betriebswirt|(?<!haus|burger)meister)(?:in)?|fuhrerschein|schein)$/;
