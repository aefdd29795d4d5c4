import { Platform } from 'react-native';
import { fonts } from './theme';

// Every Thai character but the baht sign, which English text uses too.
const THAI = /[\u0E00-\u0E3E\u0E40-\u0E7F]/;

// A phone falls back to its own font for a missing glyph, such as ≥ or ฿. A browser must be told.
const withFallback = Platform.select({
  web: (face) => `${face}, ${fonts.bold}, ${fonts.thaiBold}, sans-serif`,
  default: (face) => face,
});

/** The bundled face for a text. Figures take Noto Sans Thai, whose digits are all one width. */
export function fontFor(text, weight, numeric) {
  if (numeric || THAI.test(text)) {
    return withFallback(weight === 'medium' ? fonts.thaiMedium : fonts.thaiBold);
  }
  return withFallback(fonts[weight]);
}
