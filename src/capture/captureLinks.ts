import type { TaskDraft } from '../markdown';
import { getBodyText } from '../markdown/fields';
import { decodePercentEncoding } from '../utils/decodePercentEncoding';
import { escapeFields, splitExternalText } from './externalText';

const CAPTURE_URL = /^(?:app|tickjot):\/\/capture\/?(?:\?|$)/i;
/** The value runs to the end of the URL, so that an unencoded `&` or `#` cuts off no text. */
const TEXT_PARAMETER = /[?&]text=(.*)$/s;

/** In UTF-16 code units. A huge capture could exceed the file size limit and block the queue. */
const MAX_CAPTURE_LENGTH = 20_000;

export type CaptureRejection = 'emptyText' | 'tooLong';

export function isCaptureUrl(url: string): boolean {
  return CAPTURE_URL.test(url);
}

/**
 * Words such as "tomorrow" stay words: the link has no time of capture, and may wait for days.
 * A flag tag or due date in task syntax takes effect, unless it is all there is.
 */
export function parseCaptureUrl(url: string): TaskDraft | CaptureRejection {
  const text = decodePercentEncoding(TEXT_PARAMETER.exec(url)?.[1] ?? '');
  if (text.length > MAX_CAPTURE_LENGTH) return 'tooLong';
  const draft = splitExternalText(text);
  if (!draft) return 'emptyText';
  return getBodyText(draft.text) === '' ? { ...draft, text: escapeFields(draft.text) } : draft;
}
