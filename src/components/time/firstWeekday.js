// From Unicode's CLDR. Hermes has no `Intl.Locale` to ask. Everywhere else the week begins on Monday.
const FROM_SUNDAY = `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP
  PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`;
const FROM_SATURDAY = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/**
 * The day that begins the week in the phone's region, where Sunday is 0.
 * @param {string} tag Such as `es-US`.
 */
export function firstWeekday(tag) {
  const region = /-([A-Z]{2})\b/.exec(tag)?.[1] ?? 'US';
  if (FROM_SUNDAY.includes(region)) return 0;
  return FROM_SATURDAY.includes(region) ? 6 : 1;
}
