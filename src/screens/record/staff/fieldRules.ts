/** The server trims text, so white space alone counts as empty. */
export const REQUIRED_TEXT = {required: true, pattern: /\S/};
