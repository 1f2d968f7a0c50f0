let idCount = 0;

export function createSequentialId(): string {
  idCount += 1;
  return `id-${String(idCount).padStart(8, '0')}`;
}
