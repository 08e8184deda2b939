import { z } from '@hono/zod-openapi';

// In code points, as Zod, JSON Schema and the app's character counter measure length.
const MAX_TEXT_LENGTH = 5000;
const MAX_DEVICE_FIELD_LENGTH = 100;

const deviceFieldSchema = z
  .string()
  .max(MAX_DEVICE_FIELD_LENGTH, `must have at most ${MAX_DEVICE_FIELD_LENGTH} characters`)
  .refine(
    value => !/[\p{Cc}\p{Zl}\p{Zp}]/u.test(value),
    'must not contain line breaks or control characters',
  )
  .trim();

export const submissionSchema = z
  .strictObject({
    text: z
      .string()
      .max(MAX_TEXT_LENGTH, `must have at most ${MAX_TEXT_LENGTH} characters`)
      .refine(text => text.trim() !== '', 'must not be blank')
      .refine(text => !text.includes('\0'), 'must not contain a NUL character')
      .openapi({ description: 'Not blank, and without NUL characters.' }),
    device: deviceFieldSchema
      .optional()
      .openapi({ description: 'Device model, on one line.', example: 'iPhone 16' }),
    appVersion: deviceFieldSchema
      .optional()
      .openapi({ description: 'App version, on one line.', example: '1.0.0' }),
  })
  .openapi('FeedbackSubmission');

type Submission = z.infer<typeof submissionSchema>;

/** Returns the text to store, with `device` and `appVersion` as its last line when present. */
export function formatSubmission({ text, device, appVersion }: Submission): string {
  const deviceLine = [device && `Device: ${device}`, appVersion && `App version: ${appVersion}`]
    .filter(Boolean)
    .join(', ');
  // The user can neither see nor correct a lone surrogate, so it becomes U+FFFD instead of a 400.
  return (deviceLine ? `${text}\n${deviceLine}` : text).toWellFormed();
}
