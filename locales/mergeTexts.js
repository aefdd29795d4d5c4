/** Joins the features' files, several of which add to the same section, such as `errors`. */
export function mergeTexts(files) {
  const merged = {};
  for (const [section, texts] of files.flatMap(Object.entries)) {
    merged[section] = { ...merged[section], ...texts };
  }
  return merged;
}
