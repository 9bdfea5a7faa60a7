import type {components, paths} from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends {responses: unknown}
    ? Path
    : never;
}[keyof paths];

export type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Message> = Message extends {
  content: {'application/json': infer Content};
}
  ? Content
  : undefined;

type ParameterOptions<Op> = Op extends {parameters: infer Parameters}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOption<Op> = Op extends {requestBody: infer Body}
  ? {body: JsonContent<Body>}
  : Op extends {requestBody?: infer Body}
    ? {body?: JsonContent<Body>}
    : never;

export type OperationOptions<Op> = ParameterOptions<Op> & BodyOption<Op>;

export type OperationResult<Op> = Op extends {responses: infer Responses}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** A cursor-paginated list. `next` is the `cursor` of the following page. */
export interface Page<Item> {
  results: Item[];
  next: string | null;
}
