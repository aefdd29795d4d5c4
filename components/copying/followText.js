/** The badge that says what a follow is doing: {label, tone, icon}. */
export function followBadge({ active, pausedBy, stopReason, mode }, t) {
  const badge = (state, tone, icon) => ({ label: t(`follows.state.${state}`), tone, icon });
  if (pausedBy === 'lossLimit' && active) return badge('lossLimit', 'down', 'shield-alert-outline');
  if (stopReason === 'byOwner' || (active && pausedBy)) return badge('paused', 'gold', 'pause');
  if (!active) return badge('stopped', 'dim', 'stop');
  return mode === 'auto' ? badge('auto', 'up', 'content-copy') : badge('alert', 'teal', 'bell');
}

/** Why a follow is not running, or null while it is. */
export function haltText({ active, pausedBy, stopReason }, t) {
  if (!active) return t(`follows.stopped.${stopReason}`);
  return pausedBy ? t(`follows.paused.${pausedBy}`) : null;
}

export const sizeText = ({ allocationPct, perTradeCapThb }, t, format) =>
  t('follows.size', { allocationPct, cap: format.bahtShort(perTradeCapThb) });
