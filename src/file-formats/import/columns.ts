import { convertToKeyword, normalizeCharacters } from './text/keyword';
import { isUnitName } from './text/quantity';

export interface Column {
  index: number;
  /** The name without its unit, as a keyword. */
  keyword: string;
  /** The unit in a name such as "Amount (oz.)". */
  unitName: string | null;
}

const UNIT_SUFFIX_PATTERN = /^(.+?)\(([^()]+)\)$/;

function parseColumn(headerCell: string, index: number): Column {
  const text = normalizeCharacters(headerCell).trim();
  const [, name = '', suffix = ''] = UNIT_SUFFIX_PATTERN.exec(text) ?? [];
  return isUnitName(suffix)
    ? { index, keyword: convertToKeyword(name), unitName: suffix }
    : { index, keyword: convertToKeyword(text), unitName: null };
}

/** A header row. Lookups ignore letter case, spaces, punctuation and a unit in parentheses. */
export class Columns {
  /** The columns that have a name. */
  readonly namedColumns: readonly Column[];
  private readonly columnsByName = new Map<string, readonly Column[]>();

  constructor(headerCells: readonly string[]) {
    this.namedColumns = headerCells.map(parseColumn).filter(({ keyword }) => keyword !== '');
  }

  /** Several columns match when a quantity is given in several units. */
  findAll(name: string): readonly Column[] {
    let columns = this.columnsByName.get(name);
    if (!columns) {
      const { keyword } = parseColumn(name, 0);
      columns = this.namedColumns.filter((column) => column.keyword === keyword);
      this.columnsByName.set(name, columns);
    }
    return columns;
  }

  hasAll(...names: string[]): boolean {
    return names.every((name) => this.findAll(name).length > 0);
  }

  hasAny(...names: string[]): boolean {
    return names.some((name) => this.findAll(name).length > 0);
  }

  /** Returns the number of cells up to and including the last named column. */
  getWidth(): number {
    return (this.namedColumns.at(-1)?.index ?? -1) + 1;
  }
}
