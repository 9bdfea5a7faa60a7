import type {Schemas} from '../../src/api/schemaTypes';

/** Thrown by a handler to answer in the server's error format. */
export class FakeRefusal extends Error {
  readonly body: Schemas['Error'];

  constructor(
    readonly status: number,
    code: Schemas['ErrorCode'],
    fields: Schemas['Error']['fields'] = {},
  ) {
    super(`Canned refusal with code=${code}`);
    this.body = {code, message: this.message, fields};
  }
}
