// What others read of a Master. A person's words are shown as they were typed, and a bot's in the
// reader's language.

export const displayNameIn = (profile, locale) =>
  profile.localNames?.[locale] ?? profile.displayName;

/** Why an order was placed: its owner's `note`, or the text of a bot's `why`. Null if neither. */
export const noteText = ({ note, why }, t) => (why ? t(`botReasons.${why}`) : (note ?? null));
