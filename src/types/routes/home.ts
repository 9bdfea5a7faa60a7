export type HomeRouteParams = {
  Home: undefined;
};
