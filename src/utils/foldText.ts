const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’]/g;
const CURLY_QUOTES = /[“”]/g;

/**
 * The form in which text is searched and sorted: lower case, without accents, and with straight
 * quotes, because the iOS keyboard types curly ones.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(CURLY_QUOTES, '"')
    .toLowerCase();
}
