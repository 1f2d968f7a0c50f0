const NON_ASCII_PATTERN = /[^ -~]/;

/** Replaces full-width forms and no-break spaces, such as the U+202F before "pm", with ASCII. */
export function normalizeCharacters(text: string): string {
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text;
}

/** Returns the lowercase ASCII letters and digits of `text`: "Breast Milk." gives "breastmilk". */
export function convertToKeyword(text: string): string {
  return normalizeCharacters(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
