import { defineSecret, defineString } from 'firebase-functions/params';
import { getFunctionsRegion } from '../../src/config/functionsRegion';
import { createChatCompletionsModel } from './ai/model/chatCompletionsModel';
import { parseProviderSettings } from './ai/model/providerSettings';
import { createFunctions } from './createFunctions';

const baseUrl = defineString('AI_BASE_URL', {
  default: '',
  description: 'Address of a chat-completions API, without /chat/completions. Empty turns AI off.',
});
const modelName = defineString('AI_MODEL', { default: '', description: 'Name of the AI model.' });
const requestFields = defineString('AI_REQUEST_FIELDS', {
  default: '{}',
  description: 'JSON object of fields to add to each request. A null value removes the field.',
});
const apiKey = defineSecret('AI_API_KEY', { description: 'Key for the chat-completions API.' });

export const {
  runAi,
  exportRecords,
  upgradeAccount,
  getAccountStatus,
  purgeExpired,
  deleteAccount,
  resumeDeletions,
} = createFunctions({
  region: getFunctionsRegion(),
  secrets: [apiKey],
  connectModel() {
    if (!baseUrl.value() || !modelName.value()) return undefined;
    const settings = parseProviderSettings({
      AI_BASE_URL: baseUrl.value(),
      AI_MODEL: modelName.value(),
      AI_API_KEY: apiKey.value(),
      AI_REQUEST_FIELDS: requestFields.value() || undefined,
    });
    return createChatCompletionsModel(settings);
  },
});
