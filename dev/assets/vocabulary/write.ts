// `npm run vocabulary` stems the vocabulary ahead of time, so that the app only has to split it.
import { writeFileSync } from 'node:fs';
import { compileVocabulary } from './index';

const json = JSON.stringify(compileVocabulary(), null, 2);
writeFileSync('src/domain/fit/related/vocabulary.json', `${json}\n`);
