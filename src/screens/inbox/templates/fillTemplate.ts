/** A practice's templates are shared, so each language's placeholder works for everyone. */
const NAME_PLACEHOLDER = /\{(name|naam)\}/gi;

export function fillTemplate(body: string, patientName: string): string {
  return body.replace(NAME_PLACEHOLDER, () => patientName);
}
