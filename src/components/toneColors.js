const FOREGROUND_BY_SOLID_TONE = { inverse: 'onHero', alarm: 'onAlarm' };

/** Returns the key of `theme.colors` for text and icons on the background of `tone`. */
export function getToneColor(tone) {
  return FOREGROUND_BY_SOLID_TONE[tone] ?? tone;
}
