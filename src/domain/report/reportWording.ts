import type { Outcome, Status } from '../../types/application.types';
import type { Language } from '../../types/documentSettings.types';

export const REPORT_COLUMNS = ['date', 'employer', 'role', 'source', 'contact', 'result'] as const;
export type ReportColumn = (typeof REPORT_COLUMNS)[number];

interface ReportWording {
  title: string;
  /** Labels the number of rows. */
  total: string;
  columns: Record<ReportColumn, string>;
  /** `closed` is for an imported application that has no outcome. */
  results: Record<Exclude<Status, 'saved'> | Outcome, string>;
}

const ENGLISH: ReportWording = {
  title: 'Job search report',
  total: 'Applications',
  columns: {
    date: 'Date',
    employer: 'Employer',
    role: 'Role',
    source: 'Source',
    contact: 'Contact',
    result: 'Result',
  },
  results: {
    applied: 'Awaiting reply',
    interviewing: 'Interviewing',
    offer: 'Offer received',
    closed: 'Closed',
    accepted: 'Offer accepted',
    declined: 'Offer declined',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
    noReply: 'No reply',
  },
};

export const REPORT_WORDING: Record<Language, ReportWording> = {
  'en-GB': ENGLISH,
  'en-US': ENGLISH,
  de: {
    title: 'Nachweis der Bewerbungen',
    total: 'Bewerbungen',
    columns: {
      date: 'Datum',
      employer: 'Arbeitgeber',
      role: 'Stelle',
      source: 'Quelle',
      contact: 'Ansprechperson',
      result: 'Ergebnis',
    },
    results: {
      applied: 'Antwort steht aus',
      interviewing: 'Vorstellungsgespräch',
      offer: 'Angebot erhalten',
      closed: 'Abgeschlossen',
      accepted: 'Angebot angenommen',
      declined: 'Angebot abgelehnt',
      rejected: 'Absage erhalten',
      withdrawn: 'Bewerbung zurückgezogen',
      noReply: 'Keine Antwort',
    },
  },
  fr: {
    title: 'Relevé de recherche d’emploi',
    total: 'Candidatures',
    columns: {
      date: 'Date',
      employer: 'Employeur',
      role: 'Poste',
      source: 'Source',
      contact: 'Contact',
      result: 'Résultat',
    },
    results: {
      applied: 'En attente de réponse',
      interviewing: 'Entretiens en cours',
      offer: 'Offre reçue',
      closed: 'Clôturée',
      accepted: 'Offre acceptée',
      declined: 'Offre déclinée',
      rejected: 'Candidature non retenue',
      withdrawn: 'Candidature retirée',
      noReply: 'Sans réponse',
    },
  },
  es: {
    title: 'Informe de búsqueda de empleo',
    total: 'Candidaturas',
    columns: {
      date: 'Fecha',
      employer: 'Empresa',
      role: 'Puesto',
      source: 'Fuente',
      contact: 'Contacto',
      result: 'Resultado',
    },
    results: {
      applied: 'Pendiente de respuesta',
      interviewing: 'En fase de entrevistas',
      offer: 'Oferta recibida',
      closed: 'Cerrada',
      accepted: 'Oferta aceptada',
      declined: 'Oferta rechazada',
      rejected: 'Candidatura descartada',
      withdrawn: 'Candidatura retirada',
      noReply: 'Sin respuesta',
    },
  },
  it: {
    title: 'Resoconto della ricerca di lavoro',
    total: 'Candidature',
    columns: {
      date: 'Data',
      employer: 'Azienda',
      role: 'Posizione',
      source: 'Fonte',
      contact: 'Referente',
      result: 'Esito',
    },
    results: {
      applied: 'In attesa di risposta',
      interviewing: 'Colloqui in corso',
      offer: 'Offerta ricevuta',
      closed: 'Chiusa',
      accepted: 'Offerta accettata',
      declined: 'Offerta rifiutata',
      rejected: 'Candidatura respinta',
      withdrawn: 'Candidatura ritirata',
      noReply: 'Nessuna risposta',
    },
  },
  nl: {
    title: 'Overzicht van sollicitaties',
    total: 'Sollicitaties',
    columns: {
      date: 'Datum',
      employer: 'Werkgever',
      role: 'Functie',
      source: 'Bron',
      contact: 'Contactpersoon',
      result: 'Resultaat',
    },
    results: {
      applied: 'Wacht op reactie',
      interviewing: 'In gesprek',
      offer: 'Aanbod ontvangen',
      closed: 'Afgesloten',
      accepted: 'Aanbod geaccepteerd',
      declined: 'Aanbod afgeslagen',
      rejected: 'Afgewezen',
      withdrawn: 'Ingetrokken',
      noReply: 'Geen reactie',
    },
  },
  pt: {
    title: 'Relatório de procura de emprego',
    total: 'Candidaturas',
    columns: {
      date: 'Data',
      employer: 'Empresa',
      role: 'Cargo',
      source: 'Fonte',
      contact: 'Contacto',
      result: 'Resultado',
    },
    results: {
      applied: 'Aguarda resposta',
      interviewing: 'Em fase de entrevistas',
      offer: 'Proposta recebida',
      closed: 'Encerrada',
      accepted: 'Proposta aceite',
      declined: 'Proposta recusada',
      rejected: 'Candidatura não selecionada',
      withdrawn: 'Candidatura retirada',
      noReply: 'Sem resposta',
    },
  },
};
