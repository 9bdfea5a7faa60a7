/** The title of a row in a work queue: "Jan van der Berg · 74". */
export function formatNameWithAge(name: string, age: number): string {
  return `${name}\u00a0·\u00a0${age}`;
}
