// Starting Intl would hold up the first screen.
export const deviceLocale = navigator.language;
