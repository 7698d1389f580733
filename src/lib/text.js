/** Joins the non-empty parts of a detail line: `22:00 – 06:00 · 8 h`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `JW` for `Jonas Weber`. */
export function getInitials(fullName) {
  const words = fullName.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether every word of `searchText` occurs in `texts`, ignoring case and accents. */
export function matchesSearch(searchText, ...texts) {
  const searchedText = normalizeForSearch(texts.filter(Boolean).join(' '));
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** `Jonas W.` for `Jonas Weber`. */
export function shortenName(fullName) {
  const words = fullName.trim().split(/\s+/);
  return words.length > 1 ? `${words[0]} ${Array.from(words[words.length - 1])[0]}.` : words[0];
}
