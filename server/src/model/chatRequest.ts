import type { ModelCall } from './model';
import type { ModelConfig } from './modelConfig';
import { PHOTO_URL_PREFIX, photoBody } from './photoBody';
import { strictSchema } from './strictSchema';

function userContent({ input, jpeg }: ModelCall) {
  const text = JSON.stringify(input);
  if (!jpeg) return text;
  return [
    { type: 'image_url', image_url: { url: PHOTO_URL_PREFIX } },
    { type: 'text', text },
  ];
}

function chatFields(call: ModelCall, config: ModelConfig) {
  const fields: Record<string, unknown> = {
    model: call.jpeg ? config.visionName : config.name,
    messages: [
      { role: 'system', content: call.instructions },
      { role: 'user', content: userContent(call) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: call.task,
        strict: true,
        schema: strictSchema(call.replySchema),
      },
    },
    max_completion_tokens: call.maxOutputTokens + config.reasoningTokens,
    // Left out, it can mean that the provider keeps the exchange.
    store: false,
    stream: true,
    stream_options: { include_usage: true },
  };
  for (const [key, value] of Object.entries(config.extraBody)) {
    fields[key] = value ?? undefined;
  }
  return fields;
}

export function chatRequest(call: ModelCall, config: ModelConfig) {
  const json = Buffer.from(JSON.stringify(chatFields(call, config)));
  const { body, bytes } = call.jpeg
    ? photoBody(json, call.jpeg)
    : { body: json, bytes: json.length };
  return {
    body,
    headers: {
      'Content-Type': 'application/json',
      'Content-Length': String(bytes),
    },
  };
}
