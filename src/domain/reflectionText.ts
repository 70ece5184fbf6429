import { firstCharacters, LIMITS } from '@temavia/contract';
import type { Reflection } from './entities';

/** What joins the record, and what was typed past the limit. Together they are the whole text. */
export function splitAtLimit(
  text: string,
): Pick<Reflection, 'body' | 'excess'> {
  const whole = text.trim();
  const body = firstCharacters(whole, LIMITS.reflectionCharacters);
  return { body, excess: whole.slice(body.length) };
}
