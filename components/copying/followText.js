/** The badge that says what a follow is doing: {label, tone, icon}. */
export function followBadge({ active, pausedBy, stopReason, mode, endedAt, selling }, t) {
  const badge = (state, tone, icon) => ({ label: t(`follows.state.${state}`), tone, icon });
  if (endedAt)
    return selling ? badge('selling', 'gold', 'timer-sand') : badge('ended', 'dim', 'stop');
  if (pausedBy === 'lossLimit') return badge('lossLimit', 'down', 'shield-alert-outline');
  if (stopReason === 'byOwner' || (active && pausedBy)) return badge('paused', 'gold', 'pause');
  if (!active) return badge('stopped', 'dim', 'stop');
  return mode === 'auto' ? badge('auto', 'up', 'content-copy') : badge('alert', 'teal', 'bell');
}

/** Its amount went back to the Follower, so it can only be started again with a new one. */
export const needsAmount = ({ amountThb, cash }) => amountThb !== null && cash === null;

/** Why a follow is not running and what is becoming of its shares, or '' while it runs. */
export function stateText(follow, t, format) {
  const { active, stopReason, pausedBy, endedAt, selling, holdings } = follow;
  const pastLimit =
    pausedBy === 'lossLimit' && follow.lossLimitThb && -follow.profit >= follow.lossLimitThb;
  const stopped = !active && t(`follows.stopped.${stopReason}`, { date: format.date(endedAt) });
  const running = [
    pausedBy && (active || pausedBy === 'lossLimit') && t(`follows.paused.${pausedBy}`),
    follow.cashOwed > 0 && t('follows.cashOwed', { amount: format.baht(follow.cashOwed) }),
    needsAmount(follow) && t('follows.cashFreed'),
    pastLimit && follow.sellOnLossLimit && holdings.length > 0 && !selling && t('follows.unsold'),
  ];
  return [stopped, ...(endedAt ? [] : running), selling && t('follows.selling')]
    .filter(Boolean)
    .join(' ');
}

export function sizeText(
  { allocationPct, perTradeCapThb, amountThb, createdAt, endedAt },
  t,
  format,
) {
  if (endedAt)
    return t('follows.period', { from: format.date(createdAt), to: format.date(endedAt) });
  if (amountThb === null) {
    return t('follows.size', { allocationPct, cap: format.bahtShort(perTradeCapThb) });
  }
  // Once profits have been taken out too, less than nothing is left of what was put in.
  return amountThb > 0
    ? t('follows.sizeAmount', { amount: format.bahtShort(amountThb) })
    : t('follows.sizeMatched');
}
