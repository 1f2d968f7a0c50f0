/**
 * Parses a non-negative number typed with "," or "." as the decimal separator. Returns null for
 * blank `text` and NaN for anything else that is not such a number, which range validation rejects.
 */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
