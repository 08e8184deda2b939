/** The escapes of one UTF-8 character. */
const ENCODED_CHARACTER = /%[0-7][\da-f]|%[c-f][\da-f](?:%[89ab][\da-f])+/gi;

/** Like `decodeURIComponent`, but a malformed escape stays as written instead of throwing. */
export function decodePercentEncoding(text: string): string {
  return text.replace(ENCODED_CHARACTER, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}
