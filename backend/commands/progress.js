const SHOW_EVERY_MS = 2000;

/** Returns `show(done, total)`, which keeps a line on standard error once the work proves long. */
export function progressLine(label, output = process.stderr) {
  let shownAt = performance.now();
  return (done, total) => {
    if (performance.now() - shownAt < SHOW_EVERY_MS) return;
    shownAt = performance.now();
    const percent = Math.min(99, Math.floor((100 * done) / total));
    // On a terminal, whatever comes next is written over it.
    output.write(`${label}… ${percent}%${output.isTTY ? '\r' : '\n'}`);
  };
}
