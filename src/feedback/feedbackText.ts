/** The server's limit, in code points. */
export const MAX_FEEDBACK_LENGTH = 5_000;

/** The text as it is sent. The server refuses NUL, which can arrive with pasted text. */
export function prepareFeedbackText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Negative when the text is too long. */
export function countRemainingCharacters(text: string): number {
  return MAX_FEEDBACK_LENGTH - Array.from(prepareFeedbackText(text)).length;
}

export function isFeedbackSendable(text: string): boolean {
  return prepareFeedbackText(text) !== '' && countRemainingCharacters(text) >= 0;
}
