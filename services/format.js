import { bangkok, DAY, HOUR, MINUTE } from '../rules/calendar';
import i18n from './i18n';

const DASH = '–';
const MINUS = '−';
const BUDDHIST_ERA = 543;
const VOLUME_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];

const orDash =
  (format) =>
  (value, ...options) =>
    value == null || Number.isNaN(value) ? DASH : format(value, ...options);

function decimal(value, digits, { prefix = '', signed = false } = {}) {
  const fixed = Math.abs(value).toFixed(digits);
  const grouped = fixed.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  // What rounds to zero takes no sign.
  const sign = Number(fixed) === 0 ? '' : value < 0 ? MINUS : signed ? '+' : '';
  return sign + prefix + grouped;
}

function volume(value) {
  const [size, unit] = VOLUME_UNITS.find(([least]) => value >= least * 0.9995) ?? [1, ''];
  return Number((value / size).toPrecision(3)) + unit;
}

function createFormat(language) {
  const t = i18n.getFixedT(language);
  const months = t('format.months').split(' ');
  const time = (at) => bangkok(at).format('HH:mm');
  const day = (at) => `${bangkok(at).date()} ${months[bangkok(at).month()]}`;
  const year = (at) => bangkok(at).year() + (language === 'th' ? BUDDHIST_ERA : 0);
  const date = (at) => `${day(at)} ${year(at)}`;

  /** The largest units: "2d 3h", "5m". */
  function duration(ms, units = 2) {
    const left = Math.max(0, ms);
    if (left < MINUTE) return t('format.seconds', { n: Math.floor(left / 1000) });
    const parts = [
      ['format.days', Math.floor(left / DAY)],
      ['format.hours', Math.floor((left % DAY) / HOUR)],
      ['format.minutes', Math.floor((left % HOUR) / MINUTE)],
    ];
    const first = parts.findIndex(([, n]) => n > 0);
    const shown = parts.slice(first, first + units).filter(([, n]) => n > 0);
    return shown.map(([key, n]) => t(key, { n })).join(' ');
  }

  function ago(at, now = Date.now()) {
    const age = new Date(now) - new Date(at);
    return age < MINUTE ? t('format.justNow') : t('format.ago', { duration: duration(age, 1) });
  }

  const formats = {
    baht: (value) => decimal(value, 2, { prefix: '฿' }),
    bahtShort: (value) => decimal(value, Number.isInteger(value) ? 0 : 2, { prefix: '฿' }),
    signedBaht: (value) => decimal(value, 2, { prefix: '฿', signed: true }),
    price: (value) => decimal(value, 2),
    number: (value, digits = 0) => decimal(value, digits),
    percent: (value, digits = 2) => `${decimal(value, digits)}%`,
    signedPercent: (value, digits = 2) => `${decimal(value, digits, { signed: true })}%`,
    clock: (at) => bangkok(at).format('HH:mm:ss'),
    dateTime: (at) => `${date(at)} ${time(at)}`,
    month: (at) => `${months[bangkok(at).month()]} ${year(at)}`,
    volume,
    time,
    day,
    date,
    duration,
    ago,
  };
  const guarded = Object.entries(formats).map(([name, format]) => [name, orDash(format)]);
  return { language, ...Object.fromEntries(guarded) };
}

const made = {};

/** Figures and Bangkok times in a language. Amounts are baht, as the API gives them. */
export function formatFor(language) {
  made[language] ??= createFormat(language);
  return made[language];
}
