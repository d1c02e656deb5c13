import { defineSecret, defineString } from 'firebase-functions/params';
import { chatCompletionsModel } from './ai/model/chatCompletionsModel';
import { createFunctions } from './createFunctions';

const baseUrl = defineString('AI_BASE_URL', {
  default: '',
  description: 'Address of a chat-completions API, without /chat/completions. Empty turns AI off.',
});
const modelName = defineString('AI_MODEL', { default: '', description: 'Name of the AI model.' });
const apiKey = defineSecret('AI_API_KEY', { description: 'Key for the chat-completions API.' });

export const { runAi, exportApplications, deleteAccount, resumeDeletions } = createFunctions({
  secrets: [apiKey],
  connectModel: () =>
    baseUrl.value() && modelName.value()
      ? chatCompletionsModel({
          baseUrl: baseUrl.value(),
          modelName: modelName.value(),
          apiKey: apiKey.value(),
        })
      : undefined,
});
