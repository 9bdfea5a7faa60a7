/** Removes the spaces and dashes with which people group a code. Keyboards turn "--" into a long dash. */
export function removeSeparators(code: string): string {
  return code.replace(/[\s\-–—]/g, '');
}

/** Returns "ABCD EFGH" for "ABCDEFGH". */
export function groupCharacters(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
