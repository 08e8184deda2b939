const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** The form in which text is searched and sorted: lower case, without accents. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}
