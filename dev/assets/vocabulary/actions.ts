/** Common verbs and nouns of working life, with their translations. */
export const ACTIONS = `
reduce, cut, lower, decrease, senken, reduzieren, réduire, réduit, reducir, reduje > halved, saved,
  fell, shortened
increase, grow, raise, boost, steigern, erhöhen, augmenter, aumentar, incrementar, croissance,
  crecimiento > doubled, tripled, expanded, lifted
improve, enhance, verbessern, améliorer, mejorar > reduce, increase, streamline, redesign
cost savings, cost reduction, reduce costs, cost conscious, value for money, kostensenkung,
  kostenbewusstsein, réduction des coûts, ahorro > saved, savings, renegotiate, waste, cheaper,
  spend, bill, einsparen, économies
organise, arrange, organisieren, organizar > coordinate, schedule, hosted
inspect, check, verify, examine, prüfen, kontrollieren, vérifier, contrôler, revisar, comprobar
  > audit, test
monitor, track, überwachen, suivi, suivre, seguimiento > dashboard, log, audit, observations
investigate, untersuchen, enquête > root cause, traced, audit
facilitate, moderate, moderation, animer, dinamizar, group work > workshop, chaired, session,
  hosted, retrospective, group
liaise, point of contact, ansprechpartner, interlocuteur, interlocutor > coordinate, worked closely,
  partner
partner, partnership, external agencies, external organisations, kooperation, partenaire,
  partenariat > agency, supplier, liaise, multi agency, sponsor, freelancer
outreach, community engagement, public engagement > community, volunteer, open day, campaign
meeting, besprechung, sitzung, réunion, reunión > chaired, committee, minutes
metrics, indicator, kennzahlen, indicateur, indicador > kpi, dashboard, report, monitor
digitalisation, digitise, digital transformation, digitalisierung, dématérialisation, paperless
  > digital, automate, online, electronic
international, global, multinational, overseas, cross border > countries, emea, apac, europe,
  export, abroad
migrate, upgrade, umstellung, conversion > moved, replatform, switched
approve, authorise, sign off, freigabe, valider, aprobar
advocate, advocacy, champion > campaign, represented, appeal, lobbied
feedback, rückmeldung > review, appraisal, observed, survey
motivate others, inspire, motivating, engagement, morale > coach, turnover, retention, recognition
knowledge sharing, share knowledge, wissenstransfer, partage de connaissances > train, mentor,
  guide, handbook, talk, wiki, workshop
`;
