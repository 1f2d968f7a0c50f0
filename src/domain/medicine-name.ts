export function isSameMedicine(firstName: string, secondName: string): boolean {
  return firstName.trim().toLowerCase() === secondName.trim().toLowerCase();
}

/** Returns the first spelling of each medicine in `names`, in their order. */
export function getDistinctMedicineNames(names: readonly string[]): string[] {
  return names.reduce<string[]>(
    (distinctNames, name) =>
      distinctNames.some((other) => isSameMedicine(other, name))
        ? distinctNames
        : [...distinctNames, name],
    [],
  );
}
