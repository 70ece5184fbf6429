import { z } from 'zod';

export const fileBytesSchema = z
  .file('must be an attached file')
  .transform(async file => new Uint8Array(await file.arrayBuffer()));

/** Undoes what forms do to text: CRLF line breaks, and blanks for "not given". */
export function formOf<Schema extends z.ZodObject>(fields: Schema) {
  function restored(field: z.ZodType, value: unknown) {
    if (typeof value !== 'string') return value;
    if (field instanceof z.ZodOptional && !value.trim()) return undefined;
    return value.replaceAll('\r\n', '\n');
  }

  return z.preprocess(
    (form: Record<string, unknown>) =>
      Object.fromEntries(
        Object.entries(fields.shape).map(([name, field]) => [
          name,
          restored(field, form[name]),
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
