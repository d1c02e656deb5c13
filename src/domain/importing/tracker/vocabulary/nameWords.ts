import { createPhrasePattern } from '@/utils/phrasePatterns';

// These tell a column of titles from one of employers. A few matching cells are enough for that, so
// the lists hold only the commonest words. Scripts without word boundaries are matched anywhere.

export const TITLE_WORDS = [
  createPhrasePattern(
    `accountant, administra*, advis[eo]r, anal[iy][sz]t*, apprentice*, architecte?, assisten*, assistant*,
     associate, cashier, chef, clerk, consult(ant|or)*, cook, coordinator, designer, dev, developer, director,
     driver, engineer, executive, graduate, head of, intern(ship)?, junior, lead, manager, nurse, officer,
     operator, programm?(er|ador|ist)*, receptionist, representative, scientist, sde, senior, spe[cz][ij]alist*,
     supervisor, swe, teacher, techni[ck](ian|ien|er)*, trainee, worker, writer, (front|back) ?end, full ?stack`,
    '*arbeiter(in)?, *berater(in)?, *entwickler(in)?, *fachkraft, *leiter(in)?, praktik*, werkstudent*, m w d',
    'alternance, chargee?, developpeu*, *ingenieur*, responsable, stagiai?re?, h f',
    'auxiliar, becari[oa], desarrollador*, ingenier[oa], tecnic[oa]',
    'desenvolvedor*, engenheir[oa], estagi*, sviluppat*, *medewerker, *ontwikkelaar, *utvecklare, muhendisi',
  ),
  /аналитик|инженер|менеджер|разработчик|工程师|经理|实习|开发|エンジニア|개발|엔지니어/,
];

export const EMPLOYER_WORDS = [
  createPhrasePattern(
    'ab, ag, bv, co, corp(oration)?, gmbh, inc, limited, llc, llp, ltda?, oy, plc, sarl, sas, srl',
    'bank, banco, banque, council, grou?p*, hospital, labs, solutions, technologies, universi*',
  ),
  /ооо|банк|公司|集团|银行|株式会社|주식회사/,
];
