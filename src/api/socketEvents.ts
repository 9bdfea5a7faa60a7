import type {Schemas} from './schemaTypes';

/**
 * The payload of each event that the server emits. A feature adds its events in its own API file:
 * `declare module './socketEvents' { interface ServerEvents { … } }`.
 */
export interface ServerEvents {
  'resource:update': Schemas['ResourceUpdate'];
}

/** `{payload, result}` of each event that the app emits. Features extend it like `ServerEvents`. */
export interface ClientEvents {}
