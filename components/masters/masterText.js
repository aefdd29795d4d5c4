const SKILL_TONES = { tooEarly: 'dim', noEdge: 'dim', maybeLuck: 'muted', skilled: 'teal' };

export const skillTone = ({ skillVerdict }) => SKILL_TONES[skillVerdict];

/** Never 100, which would read as a certainty. */
export const shownSkill = ({ skillScore }) => Math.min(99, Math.floor(skillScore));

export const verdictText = ({ skillVerdict }, t) => t(`skill.verdict.${skillVerdict}`);

export const skillText = (master, t) =>
  `${t('skill.score', { score: shownSkill(master) })} · ${verdictText(master, t)}`;

export const sortText = ({ sort, period }, t) =>
  t(sort === 'return' ? `masters.returnOver.${period}` : `masters.sort.${sort}`);

/** How often a Master trades, in the unit that gives a number of two or more. */
export function paceText({ tradesPerWeek }, t) {
  if (tradesPerWeek >= 14) return t('masters.pace.day', { number: Math.round(tradesPerWeek / 7) });
  if (tradesPerWeek >= 2) return t('masters.pace.week', { number: Math.round(tradesPerWeek) });
  const number = Math.round((tradesPerWeek * 30) / 7);
  return number >= 2 ? t('masters.pace.month', { number }) : t('masters.pace.seldom');
}

/** What a reader should know before anything else: `[{label, tone}]`. */
export const warningsOf = ({ labels, mistake }, t) => [
  ...(mistake ? [{ label: t(`mistakes.${mistake}.name`), tone: 'down' }] : []),
  ...labels.map((label) => ({ label: t(`masters.labels.${label}`), tone: 'gold' })),
];
