import { replyWithError } from '../../http/errors';
import { createModelGateway } from '../../model/gateway';
import { createUploadGate } from '../../uploads/uploadGate';

/** One endpoint over the real gateway, with a model that follows a script. */
export function scriptedEndpoint(routes, { reply, transcript }: any) {
  const calls: any[] = [];
  const model = {
    async *write(call) {
      calls.push(call);
      if (reply instanceof Error) throw reply;
      const fields = typeof reply === 'function' ? await reply(call) : reply;
      yield JSON.stringify({ accepted: true, ...fields });
    },
    transcribe:
      transcript === undefined
        ? undefined
        : async call => {
            calls.push(call);
            return transcript;
          },
  };
  const app = routes(
    createModelGateway(model, { slots: 4 }),
    createUploadGate({ maxLiveUploads: 4 }),
  ).onError(replyWithError);

  async function send(init: RequestInit) {
    const response = await app.request('/', { method: 'POST', ...init });
    return { status: response.status, body: await response.json() };
  }

  const post = (body, signal?: AbortSignal) =>
    body instanceof FormData
      ? send({ body, signal })
      : send({
          body: JSON.stringify(body),
          headers: { 'Content-Type': 'application/json' },
          signal,
        });

  return { calls, post, send };
}
