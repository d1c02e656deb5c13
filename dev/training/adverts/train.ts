import { readCorpus, selectHalf } from './corpus';
import {
  ADVERT_SOURCES,
  generateChoices,
  tagAdverts,
  trainChooser,
  type TaggedAdvert,
} from './trainChooser';
import { generateLines, trainTagger } from './trainTagger';

const MODEL_DIRECTORY = 'src/domain/adverts/role';

export function trainModels(corpusDirectory: string): Record<string, object> {
  const corpus = readCorpus(corpusDirectory);
  const parts = [0, 1].map((half) => selectHalf(corpus, half));
  const lines = parts.map((part) => [...generateLines(part)]);
  // A chooser must learn how the tagger errs on new text, so each half is tagged by the other's tagger.
  const halves = parts.map((part, half) => ({ part, tagger: trainTagger(lines[1 - half] ?? []) }));
  function* tagCorpus(): Generator<TaggedAdvert> {
    for (const listAdverts of ADVERT_SOURCES)
      for (const { part, tagger } of halves) yield* tagAdverts(listAdverts(part), tagger);
  }
  return {
    [`${MODEL_DIRECTORY}/tagger.model.json`]: trainTagger(lines.flat()),
    [`${MODEL_DIRECTORY}/title.model.json`]: trainChooser(generateChoices(tagCorpus(), 'title')),
    [`${MODEL_DIRECTORY}/employer.model.json`]: trainChooser(
      generateChoices(tagCorpus(), 'employer'),
    ),
  };
}
