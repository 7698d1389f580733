const checkedTimeZones = new Set();

function isTimeZoneSupported(timeZone) {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    return /GMT([+-]\d\d:\d\d)?$/.test(formatter.format(0));
  } catch {
    return false;
  }
}

/**
 * Hermes rejects some IANA zones, and `longOffset` on some systems. The polyfill's zone data is
 * 1.4 MB and slow to evaluate, so it is loaded only when the probe of `timeZone` fails.
 */
export function ensureTimeZoneSupport(timeZone) {
  if (checkedTimeZones.has(timeZone)) {
    return;
  }
  checkedTimeZones.add(timeZone);
  if (!isTimeZoneSupported(timeZone)) {
    require('@formatjs/intl-datetimeformat/polyfill-force.js');
    require('@formatjs/intl-datetimeformat/locale-data/en.js');
    require('@formatjs/intl-datetimeformat/add-all-tz.js');
  }
}
