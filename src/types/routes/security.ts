export type SecurityRouteParams = Record<never, never>;
