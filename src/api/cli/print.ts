import Table, { type Cell } from 'cli-table3';

const DIGITS = 5;
const PLAIN = { head: [], border: [], compact: true };

function cellOf(value: unknown): Cell {
  if (typeof value !== 'number') return Array.isArray(value) ? value.join(' ') : String(value ?? '');
  return { content: String(Number(value.toPrecision(DIGITS))), hAlign: 'right' };
}

/** A list has a row for each item. Anything else has a row for each field that applies. */
function tableOf(data: object): string {
  const head = Array.isArray(data) ? Object.keys(data[0] ?? {}) : [];
  const rows: unknown[][] = Array.isArray(data)
    ? data.map((item: Record<string, unknown>) => head.map((field) => item[field]))
    : Object.entries(data).filter(([, value]) => value !== null);
  const table = new Table({ head, style: PLAIN });
  table.push(...rows.map((row) => row.map(cellOf)));
  return table.toString();
}

/** Prints a verb's result as JSON, or else as `tables`. */
export function print({ json }: { json?: boolean }, result: object, tables: object[] = [result]): void {
  console.log(json ? JSON.stringify(result) : tables.map(tableOf).filter(Boolean).join('\n'));
}

/** Writes to standard error in one line, whatever the input that the message quotes. */
export function report(message: string): void {
  console.error(message.replace(/[\s\p{Cc}]+/gu, ' ').trim());
}

/** Replaces the line of progress on a terminal. An empty text removes it. */
export function showProgress(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  process.stderr.write(`${text}\r`);
}
