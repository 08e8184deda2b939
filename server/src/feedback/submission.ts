import { z } from '@hono/zod-openapi';

// Zod and JSON Schema count code points. A TextInput's maxLength counts UTF-16 code units, of
// which a code point has one or two, so a field with the same limit cannot exceed this one.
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
  // Truncation at maxLength can split a surrogate pair. The user can neither see nor correct the
  // lone surrogate, so it becomes U+FFFD instead of a 400.
  return (deviceLine ? `${text}\n${deviceLine}` : text).toWellFormed();
}
