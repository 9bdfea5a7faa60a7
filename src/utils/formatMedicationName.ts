/** Keeps a strength on one line with its unit: "500 mg" never wraps after "500". */
export function formatMedicationName(name: string): string {
  return name.replace(/(\d) (?=\D)/g, '$1\u00a0');
}
