import { DAY } from '../../src/shared/rules/limits.js';

/** The rows of one of the desk's CSV files, by its headings. Nobody in these tests has a comma in their name. */
export async function csvRows(desk, file, from, to) {
  const [first, last] = [from - DAY, to + DAY].map((time) => new Date(time).toISOString().slice(0, 10));
  const { html } = await desk.open(`/desk/${file}.csv?from=${first}&to=${last}&zone=UTC`);
  const [columns, ...lines] = html
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return lines.map((cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]])));
}
