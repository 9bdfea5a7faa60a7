export type FamilyRouteParams = Record<never, never>;
