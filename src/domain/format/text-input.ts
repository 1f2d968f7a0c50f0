/** Returns `text` without surrounding white space, or null when it is blank. */
export function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}
