export type AdminRouteParams = Record<never, never>;
