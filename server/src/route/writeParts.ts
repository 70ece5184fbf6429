import type { Allowance, ModelGateway, Question } from '../model/gateway';
import { MalformedReply, ModelError } from '../model/model';

export interface Writer {
  gateway: ModelGateway;
  allowance: Allowance;
  signal: AbortSignal;
}

interface Job<Part> {
  parts: Part[];
  taskFor(missing: Part[]): Omit<Question, 'signal'>;
  /** Returns false to leave the part missing. */
  take(part: Part, written: unknown, lastChance: boolean): boolean;
}

/** Streams the parts of one reply, then asks once more for any that it lacks. */
export async function writeParts<Part extends { key: string }>(
  { gateway, allowance, signal }: Writer,
  { parts, taskFor, take }: Job<Part>,
): Promise<void> {
  const missing = new Map(parts.map(part => [part.key, part]));
  let failure: ModelError = new MalformedReply();

  for (const lastChance of [false, true]) {
    if (missing.size === 0) return;
    try {
      const task = taskFor([...missing.values()]);
      await gateway.stream({ ...task, allowance, signal }, (key, written) => {
        const part = missing.get(key);
        if (part && take(part, written, lastChance)) missing.delete(key);
      });
    } catch (error) {
      if (!(error instanceof ModelError) || error.code !== 'unavailable') {
        throw error;
      }
      failure = error;
    }
  }
  if (missing.size > 0) throw failure;
}
