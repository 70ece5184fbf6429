import { LIMITS, photoRequestSchema, type PhotoReply } from '@temavia/contract';
import { Hono } from 'hono';
import { ApiError } from '../http/apiError';
import { validated } from '../http/validation';
import type { ModelGateway } from '../model/gateway';
import { photoTask } from '../tasks/photo';
import { fileBytesSchema, formOf, jsonField } from '../uploads/form';
import { measureJpeg } from '../uploads/jpeg';
import type { UploadGate } from '../uploads/uploadGate';

/** Far more text than a photo can hold, since long text is not refused. */
const FIELD_BYTES = 1_000_000;
/** A small file can claim a size that would exhaust the model's memory. */
const LONGEST_EDGE_PIXELS = 8192;

const photoFormSchema = formOf(
  photoRequestSchema.extend({
    image: fileBytesSchema,
    earlierTurns: jsonField(
      photoRequestSchema.shape.earlierTurns.unwrap(),
    ).optional(),
  }),
);

function requireJpeg(image: Uint8Array) {
  if (image.length > LIMITS.imageBytes) {
    throw new ApiError(
      'too_large',
      `image: must be at most ${LIMITS.imageBytes} bytes`,
    );
  }
  const size = measureJpeg(image);
  if (!size) {
    throw new ApiError('invalid_request', 'image: must be a complete JPEG');
  }
  if (Math.max(size.width, size.height) > LONGEST_EDGE_PIXELS) {
    throw new ApiError(
      'too_large',
      `image: must be at most ${LONGEST_EDGE_PIXELS} pixels on each side`,
    );
  }
}

export function photoRoutes(gateway: ModelGateway, admit: UploadGate) {
  return new Hono().post(
    '/',
    admit(LIMITS.imageBytes + FIELD_BYTES),
    validated('form', photoFormSchema),
    async c => {
      const { image, ...request } = c.req.valid('form');
      requireJpeg(image);

      const { answer, period, significance } = await gateway.ask({
        ...photoTask(request, image),
        signal: c.req.raw.signal,
      });
      return c.json({
        answer,
        period: period || undefined,
        significance: significance || undefined,
      } satisfies PhotoReply);
    },
  );
}
