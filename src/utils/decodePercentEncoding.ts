/** The escapes of one UTF-8 character. */
const ENCODED_CHARACTER = /%[0-7][\da-f]|%[c-f][\da-f](?:%[89ab][\da-f])+/gi;

function tryDecode(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Like `decodeURIComponent`, but a malformed escape stays as written instead of throwing. */
export function decodePercentEncoding(text: string): string {
  return (
    tryDecode(text) ?? text.replace(ENCODED_CHARACTER, escapes => tryDecode(escapes) ?? escapes)
  );
}
