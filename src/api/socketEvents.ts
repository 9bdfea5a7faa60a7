import type {Schemas} from './schemaTypes';

export type ServerEvents = Schemas['ServerEvents'];

type ClientEvents = Schemas['ClientEvents'];

export type ClientEventName = keyof ClientEvents & string;
export type EventRequest<Event extends ClientEventName> =
  ClientEvents[Event]['request'];
export type EventResponse<Event extends ClientEventName> =
  ClientEvents[Event]['response'];

export type Acknowledgement<Data> =
  {ok: true; data: Data} | {ok: false; error: Schemas['Error']};
