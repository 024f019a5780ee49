const link = document.createElement('a');

/**
 * Downloads the file. Its address is kept until the next, because a browser reads it after `click()` has returned.
 * @param {{ csv: string, fileName: string }} sheet
 */
export async function shareCsv({ csv, fileName }) {
  URL.revokeObjectURL(link.href);
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = `${fileName}.csv`;
  link.click();
}
