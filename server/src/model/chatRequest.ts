import type OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ModelCall } from './model';
import type { ModelConfig } from './modelConfig';
import { PHOTO_URL_PREFIX } from './photoBody';

type ChatRequest = OpenAI.ChatCompletionCreateParamsStreaming;

function userContent({
  input,
  jpeg,
}: ModelCall): OpenAI.ChatCompletionUserMessageParam['content'] {
  const text = JSON.stringify(input);
  if (!jpeg) return text;
  return [
    { type: 'image_url', image_url: { url: PHOTO_URL_PREFIX } },
    { type: 'text', text },
  ];
}

export function chatRequest(call: ModelCall, config: ModelConfig): ChatRequest {
  const request: ChatRequest & Record<string, unknown> = {
    model: call.jpeg ? config.visionName : config.name,
    messages: [
      { role: 'system', content: call.instructions },
      { role: 'user', content: userContent(call) },
    ],
    response_format: zodResponseFormat(call.replySchema, call.task),
    max_completion_tokens: call.maxOutputTokens + config.reasoningTokens,
    // Left out, it can mean that the provider keeps the exchange.
    store: false,
    stream: true,
    stream_options: { include_usage: true },
  };
  for (const [key, value] of Object.entries(config.extraBody)) {
    request[key] = value ?? undefined;
  }
  return request;
}
