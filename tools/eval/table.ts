import type { Row } from './suite';

/** Whether the row is at least as good as a bound. Having no bound counts; having no value does not. */
export const reaches = ({ value, lowerIsBetter }: Row, bound?: number): boolean =>
  bound === undefined || (lowerIsBetter ? value <= bound : value >= bound);

function figure(value: number, { unit }: Row): string {
  return unit === undefined
    ? `${Number((100 * value).toFixed(1))}%`
    : `${Number(value.toPrecision(3))} ${unit}`.trim();
}

const WIDTHS = [64, 36, 16, 10];

const line = (cells: string[]) =>
  `| ${cells.map((cell, column) => cell.padEnd(WIDTHS[column])).join(' | ')} |`;

export const HEADING = [['Measure', 'Winnow', 'Target', 'Baseline'], WIDTHS.map((width) => '-'.repeat(width))]
  .map(line)
  .join('\n');

/** A row as a line of a Markdown table. */
export function formatRow(row: Row): string {
  const { measure, value, detail, target, floor, baseline = '', lowerIsBetter } = row;
  const reached = `${figure(value, row)}${detail ? ` (${detail})` : ''}${reaches(row, floor) ? '' : ' WORSE THAN BEFORE'}`;
  const aim =
    target === undefined
      ? ''
      : `${lowerIsBetter ? '≤' : '≥'} ${figure(target, row)}${reaches(row, target) ? '' : ', missed'}`;
  return line([measure, reached, aim, typeof baseline === 'string' ? baseline : figure(baseline, row)]);
}
