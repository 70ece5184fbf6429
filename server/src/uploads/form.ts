import { z } from 'zod';

export const fileBytesSchema = z
  .file('must be an attached file')
  .transform(async file => new Uint8Array(await file.arrayBuffer()));

/** Undoes what forms do to text: CRLF line breaks, and blanks for "not given". */
export function formOf<Schema extends z.ZodType>(fields: Schema) {
  return z.preprocess(
    (form: Record<string, unknown>) =>
      Object.fromEntries(
        Object.entries(form).map(([name, value]) => [
          name,
          typeof value === 'string'
            ? value.replaceAll('\r\n', '\n').trim() || undefined
            : value,
        ]),
      ),
    fields,
  );
}

export function jsonField<Schema extends z.ZodType>(value: Schema) {
  return z.preprocess((text, context) => {
    if (typeof text !== 'string') return text;
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('must be JSON');
      return z.NEVER;
    }
  }, value);
}
