export type AccessLogRouteParams = Record<never, never>;
