/** A text from a lesson's own file. Its figures are plain text, or `[format, value, ...options]`. */
export function lessonText({ t, format }, id, keys, figures = {}) {
  const shown = Object.entries(figures).map(([name, figure]) => [
    name,
    Array.isArray(figure) ? format[figure[0]](...figure.slice(1)) : figure,
  ]);
  const inLesson = [keys].flat().map((key) => `lessons.${id}.${key}`);
  return t(inLesson, Object.fromEntries(shown));
}

export const marketName = (t, { mood, length }) =>
  `${t(`practice.moods.${mood}`)} · ${t(`practice.lengths.${length}`)}`;

export const clockText = ({ t, format }, { day, days, at }) =>
  t('practice.clock', { day, days, time: format.time(at) });
