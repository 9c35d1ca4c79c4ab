export const percent = (share: number, digits = 1): string =>
  `${share < 0 ? '−' : '+'}${Math.abs(100 * share).toFixed(digits)}%`;

export const table = (heads: string[], rows: string[][]): string =>
  [heads, heads.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
