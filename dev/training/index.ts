import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What `train.ts` exports in each directory beside this file. */
interface Trainer {
  /** Returns the content of each model file, by its path from the project root. */
  trainModels: (
    corpusDirectory: string,
  ) => Record<string, object> | Promise<Record<string, object>>;
}

async function runTrainer([name = '', corpusDirectory]: readonly string[]): Promise<void> {
  const names = readdirSync(__dirname).filter((entry) => !entry.includes('.'));
  if (!names.includes(name) || !corpusDirectory)
    throw new Error(`Usage: npm run train -- ${names.join('|')} CORPUS_DIRECTORY`);
  const { trainModels } = (await import(`./${name}/train`)) as Trainer;
  for (const [path, model] of Object.entries(await trainModels(corpusDirectory))) {
    writeFileSync(join(__dirname, '../..', path), `${JSON.stringify(model)}\n`);
    console.log(path);
  }
}

runTrainer(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
