import { z } from 'zod';

// Replies differ in their keys, but repeat a few fields that are slow to convert.
const converted = new WeakMap<z.ZodType, object>();

function convert(field: z.ZodType) {
  const { $schema, ...nestable } = z.toJSONSchema(field, {
    target: 'draft-7',
    override({ jsonSchema }) {
      // Strict mode wants the list even of an object with no keys.
      if (jsonSchema.type === 'object') jsonSchema.required ??= [];
    },
  });
  converted.set(field, nestable);
  return nestable;
}

/** The JSON Schema that holds a model to every key of a reply, and to no other. */
export const strictSchema = ({ shape }: z.ZodObject) => ({
  type: 'object',
  properties: Object.fromEntries(
    Object.entries(shape).map(([key, field]) => [
      key,
      converted.get(field) ?? convert(field),
    ]),
  ),
  required: Object.keys(shape),
  additionalProperties: false,
});
