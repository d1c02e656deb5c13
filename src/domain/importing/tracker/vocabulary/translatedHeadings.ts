import type { Field } from '../fields';

/** German, French, Spanish and then other languages, likeliest first. Articles are ignored. */
export const TRANSLATED_HEADINGS: Partial<Record<Field, string[]>> = {
  title: [
    'stelle, stellentitel, stellenbezeichnung, jobtitel, berufsbezeichnung, beworben als, titel, tatigkeit, beruf, funktion',
    'poste, intitule du poste, intitule, intitule offre, titre du poste, nom du poste, poste vise, titre, emploi, metier',
    'puesto, puesto de trabajo, nombre del puesto, titulo del puesto, cargo, vacante, posicion, titulo, rol',
    'vaga, functie',
  ],
  employer: [
    'firma, unternehmen, arbeitgeber, firmenname, unternehmensname, name der firma, betrieb',
    'entreprise, societe, employeur, nom entreprise, organisme, structure, boite',
    'empresa, compania, nombre de la empresa, empleador, organizacion',
    'bedrijf, azienda',
  ],
  status: [
    'bewerbungsstatus, bewerbungsstand, aktueller stand, ergebnis',
    'statut, statut de la candidature, etat de la candidature, avancement, resultat',
    'estado, estatus, estado de la candidatura, situacion, resultado',
  ],
  location: [
    'ort, standort, arbeitsort, einsatzort, stadt',
    'lieu, ville, localisation, lieu de travail',
    'ubicacion, ciudad, localidad, lugar',
    'local',
  ],
  url: [
    'link zur stelle, link zur anzeige, link zur stellenanzeige, webseite',
    'lien, lien offre, lien annonce',
    'enlace, enlace oferta, enlace a la oferta',
  ],
  postingText: [
    'stellenbeschreibung, stellenanzeige, ausschreibung, beschreibung',
    'description du poste, descriptif, annonce',
    'descripcion, descripcion del puesto, anuncio',
  ],
  requirements: ['anforderungen', 'prerequis, competences requises', 'requisitos'],
  notes: [
    'notizen, notiz, bemerkungen, bemerkung, anmerkungen, anmerkung, kommentar, kommentare',
    'commentaires, commentaire, remarques, remarque, observations',
    'notas, comentarios, observaciones',
  ],
  appliedDate: [
    'bewerbungsdatum, datum der bewerbung, beworben am, einreichdatum, eingereicht am, gesendet am, beworben, datum',
    'date de candidature, date envoi, envoye le, postule le',
    'fecha de solicitud, fecha de aplicacion, fecha de postulacion, fecha de envio, fecha de candidatura, fecha',
    'data',
  ],
  addedDate: ['erstellt am, gefunden am', 'date ajout, date de creation', 'fecha de creacion'],
  statusDate: ['statusdatum, antwort am, ruckmeldung am', 'date de reponse', 'fecha de respuesta'],
  updatedDate: [
    'aktualisiert am, zuletzt geandert',
    'mise a jour, derniere mise a jour',
    'ultima actualizacion',
  ],
  interviewDate: [
    'vorstellungsgesprach, gesprachstermin, gesprach am, gesprach',
    'date entretien, entretien',
    'fecha de entrevista, entrevista',
  ],
  offerDate: ['zusage, zusage am', 'date de proposition', 'oferta recibida'],
  rejectedDate: ['absage, absage am', 'refus, date de refus', 'rechazo, fecha de rechazo'],
  deadline: [
    'frist, bewerbungsfrist, bewerbungsschluss',
    'date limite, date de cloture, echeance',
    'fecha limite, fecha de cierre, plazo',
  ],
  followUpDate: [
    'wiedervorlage, nachfassen am, nachfassen',
    'date de relance, relance, prochaine relance',
    'fecha de seguimiento, seguimiento',
  ],
  salary: [
    'gehalt, vergutung, gehaltsspanne',
    'salaire, remuneration',
    'salario, sueldo, rango salarial',
  ],
  contactName: [
    'ansprechpartner, ansprechpartnerin, ansprechperson, kontaktperson, kontakt',
    'nom du contact, interlocuteur, recruteur',
    'contacto, persona de contacto, reclutador',
  ],
  contactEmail: ['e mail adresse', 'courriel, mail, adresse mail', 'correo, correo electronico'],
  contactPhone: ['telefon, telefonnummer', 'telephone', 'telefono'],
  source: [
    'quelle, gefunden auf, gefunden uber, beworben uber, plattform, jobborse, jobportal',
    'plateforme, canal, origine, provenance',
    'fuente, plataforma, origen',
  ],
  tags: ['schlagworter, stichworter', 'etiquettes, mots cles', 'etiquetas'],
  priority: ['prioritat, prio', 'priorite', 'prioridad'],
  jobId: ['kennziffer, referenznummer, stellennummer, stellen id', 'reference offre', 'referencia'],
};
