import { photoRequestSchema, TIMEOUTS_MS } from '@temavia/contract';
import type { PhotoQuestion } from '../domain/entities';
import type { Runtime } from './runtime';

/** Best effort: a reader that fails or hangs gives no text, and the question still goes. */
export function readPhotoText(
  { services }: Runtime,
  { imagePath, ocrLang }: PhotoQuestion,
  signal: AbortSignal,
): Promise<string> {
  return new Promise(resolve => {
    function finish(text: string) {
      clearTimeout(timer);
      resolve(photoRequestSchema.shape.ocrText.parse(text));
    }
    const giveUp = () => finish('');
    const timer = setTimeout(giveUp, TIMEOUTS_MS.request);

    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    services.textReader.read(imagePath, ocrLang).then(finish).catch(giveUp);
  });
}
