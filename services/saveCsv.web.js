// Safari reads the file only after the click has returned.
const KEEP_MS = 60_000;

/** Hands the file to the browser as a download. */
export async function saveCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
