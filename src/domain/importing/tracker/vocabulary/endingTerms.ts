import { createPrefixPattern } from '@/utils/phrasePatterns';

/** The status terms that say how an application ended. */
export const ENDING_TERMS = {
  accepted: createPrefixPattern(
    'accept(ed)?, signed',
    'angenommen, akzeptiert, unterschrieben',
    'acceptee?, signee?',
    'aceptad[oa], acepte, firmad[oa]',
  ),
  hired: createPrefixPattern(
    'hired, joined, got the job, landed, placed, onboard*',
    'eingestellt',
    'embauchee?',
    'contratad[oa]',
  ),
  declined: createPrefixPattern('declin(e|ed|ing)', 'ausgeschlagen', 'declinee', 'declinad[oa]'),
  rejected: createPrefixPattern(
    `rej(ect*)?, denied, dinged, refused, unsuccessful, turned down, fail(ed)?, regret*, disqualified, passed over, no luck,
     (screened|filtered) out, no longer (under |being |in )?consider*,
     (went with |chose |hired |selected )?((an)?other candidates?|someone else)`,
    '*absagen?, abgelehnt, ablehnung, negativ, anderer? (kandidat|bewerber)*',
    'refus(ee?)?, rejet(ee?)?, negati(f|ve), (sans|pas de) suite, recalee?, defavorable, ko',
    'rechaz(o|ad[oa]|aron), descartad[oa](?= tras| despues| en ), denegad[oa], desestimad[oa], negativ[oa], recusad[oa], rejeitad[oa], reprovad[oa]',
  ),
  withdrawn: createPrefixPattern(
    `withdr*, (pulled|backed|opted) out, dropped( out)?, abandon*, gave up, skip(ped)?, discard(ed)?, dismissed, irrelevant,
     i said no, not (for me|applying|going to apply),
     decided (not to( apply| proceed| continue)?|against), took (an)?other( offer)?`,
    'zurue?ckgezogen, rue?ckzug, verworfen, ue?bersprungen, abgebrochen, aussortiert, uninteressant',
    'retiree?, desist*, plus interessee?',
    'retirad[oa], renunci*, omitid[oa], descartar?',
  ),
  /** Said of a candidate by the employer, and of a posting by the candidate. */
  ruledOut: createPrefixPattern('ruled out, lost, nope', 'ecartee?, perdue?', 'descartad[oa]s?'),
  /** Said of an application by the employer, and of a posting by the candidate. */
  ignored: createPrefixPattern('ignor*'),
  /** Both `rejected` and, of an appointment, `cancelled`. */
  calledOff: createPrefixPattern('abgesagt'),
  revoked: createPrefixPattern(
    'rescinded, revoked, cancell?ed',
    'storniert, gestrichen',
    'annulee?',
    'cancelad[oa], anulad[oa]',
  ),
  ghosted: createPrefixPattern(
    'ghost*, unanswered, timed out, (radio )?silence( radio)?, unresponsive, stale',
    'geghostet, unbeantwortet, funkstille',
  ),
  closed: createPrefixPattern(
    `no longer (available|open|active|posted|hiring|accepting( applications)?), not (hiring|available), no (current |open )?(vacanc*|openings?|opportunit*|positions?), hiring freeze,
     eliminated, excluded, frozen, unavailable, too late,
     (deadline )?missed( deadline)?, deadline passed, closed?, expired, (filled|hired) internally, filled, archived?,
     inactive, dead, removed, deactivated, taken down, (job|role|position|posting|vacancy) withdrawn, ineligible`,
    `(ab)?geschlossen, besetzt, vergeben, archiviert, (frist )?(abgelaufen|verpasst), offline, beendet, einstellungsstopp,
     nicht (mehr )?(verfugbar|online|aktuell), (stelle|*anzeige) zurue?ckgezogen`,
    'fermee?, cloturee?, clos, classee?, pourvue?, expiree?, archivee, supprimee?, plus disponible, ne recrute pas, (poste|annonce) retiree?',
    `cerrad[oa], cubiert[oa], caducad[oa], expirad[oa], vencid[oa], archivad[oa], finalizad[oa], encerrad[oa],
     eliminad[oa], (ya )?no disponible, (puesto|vacante) retirad[oa]`,
  ),
};
