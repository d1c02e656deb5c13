import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { AI_FEATURES } from '../../src/types/account.types';
import { daySchema, idSchema } from '../../src/types/fields.types';
import { emailSchema } from '../../src/types/reach.types';
import { deleteAccount } from '../src/account/accountDeletion';
import type { AdminServices } from '../src/account/adminServices';
import { createChatCompletionsModel } from '../src/ai/model/chatCompletionsModel';
import { parseProviderSettings } from '../src/ai/model/providerSettings';
import { checkAi } from './checkAi';
import { changePlan, createAccount, definePlan, getUserId } from './provisioning';

const USAGE = `Usage: npm run operator -- COMMAND --project PROJECT_ID OPTIONS

  define-plan     --plan ID --name NAME --runs COUNT --features LIST [--period-start YYYY-MM-DD]
  create-account  --email EMAIL --plan ID
  change-plan     --email EMAIL --plan ID
  delete-account  --email EMAIL --confirm EMAIL

LIST is "none" or a comma-separated subset of: ${AI_FEATURES.join(', ')}

  check-ai        Takes no option. Runs each AI prompt on a fictional career, with the provider in the
                  environment variables AI_BASE_URL, AI_MODEL, AI_API_KEY and AI_REQUEST_FIELDS.`;

type Connect = (projectId: string) => AdminServices;

const emailOption = v.pipe(emailSchema, v.toLowerCase());

const featuresOption = v.pipe(
  v.string(),
  v.transform((list) => (list === 'none' ? [] : list.split(','))),
  v.array(v.picklist(AI_FEATURES)),
);

const planOptions = v.object({
  project: idSchema,
  plan: idSchema,
  name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  runs: v.pipe(v.string(), v.digits(), v.transform(Number), v.safeInteger()),
  features: featuresOption,
  'period-start': v.optional(daySchema),
});
const accountOptions = v.object({ project: idSchema, email: emailOption, plan: idSchema });
const deletionOptions = v.object({ project: idSchema, email: emailOption, confirm: emailOption });

/** Parses `--name value` pairs. Throws for an option that is unknown, missing or invalid. */
function parseOptions<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  args: string[],
): v.InferOutput<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.entries).map((name) => [name, { type: 'string' } as const]),
  );
  const result = v.safeParse(schema, parseArgs({ args, options }).values, { abortPipeEarly: true });
  if (result.success) return result.output;
  const messages = result.issues.map(
    ({ path, input, message }) =>
      `--${String(path?.[0].key)}: ${input === undefined ? 'Required.' : message}`,
  );
  throw new Error(messages.join('\n'));
}

/** Runs one command line and returns its output. Options are validated before `connect` is called. */
export async function runCommand([command, ...args]: string[], connect: Connect): Promise<string> {
  switch (command) {
    case 'define-plan': {
      const options = parseOptions(planOptions, args);
      const plan = await definePlan(connect(options.project), {
        id: options.plan,
        name: options.name,
        monthlyAiRuns: options.runs,
        aiFeatures: options.features,
        periodStart: options['period-start'],
      });
      return `Saved the plan: ${JSON.stringify(plan)}`;
    }
    case 'create-account': {
      const { project, email, plan } = parseOptions(accountOptions, args);
      const link = await createAccount(connect(project), email, plan);
      return `Created ${email} on the plan "${plan}". Send them this set-password link:\n${link}`;
    }
    case 'change-plan': {
      const { project, email, plan } = parseOptions(accountOptions, args);
      await changePlan(connect(project), email, plan);
      return `Moved ${email} to the plan "${plan}".`;
    }
    case 'delete-account': {
      const { project, email, confirm } = parseOptions(deletionOptions, args);
      if (confirm !== email) throw new Error('--confirm: Must equal --email.');
      const services = connect(project);
      await deleteAccount(services, await getUserId(services, email));
      return `Deleted ${email} and all of its documents.`;
    }
    case 'check-ai':
      return checkAi(createChatCompletionsModel(parseProviderSettings(process.env)));
    default:
      throw new Error(USAGE);
  }
}
