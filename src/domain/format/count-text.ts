/** Returns "1 feed" or "2 feeds". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
