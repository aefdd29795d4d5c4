import i18n from './i18n';

async function fetchKit() {
  const kit = await import('../simulator/practice');
  for (const { id, texts } of kit.LESSONS) {
    for (const [language, lesson] of Object.entries(texts)) {
      i18n.addResourceBundle(language, 'translation', { lessons: { [id]: lesson } }, true);
    }
  }
  return kit;
}

let loading;

/** The simulator and the lessons, fetched on first use. */
export const loadPracticeKit = () => (loading ??= fetchKit());
