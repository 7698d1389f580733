/** Returns the code in `pastedText`, which is either the code or the whole link from the mail. */
export function extractMailCode(pastedText) {
  return /[?&]code=([\w-]+)/.exec(pastedText)?.[1] ?? pastedText.replace(/\s/g, '');
}
