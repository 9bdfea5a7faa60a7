import type {Page} from '@playwright/test';

/** An exact URL path, or an expression that is tested against the path. */
export type PathPattern = string | RegExp;

function matchPath(pattern: PathPattern) {
  return ({pathname}: URL) =>
    typeof pattern === 'string' ? pathname === pattern : pattern.test(pathname);
}

/** Leaves matching requests unanswered, which keeps a screen in its loading state. */
export async function holdRequests(page: Page, pattern: PathPattern) {
  await page.route(matchPath(pattern), () => {});
}

/** Answers matching requests with the server's error format. */
export async function failRequests(
  page: Page,
  pattern: PathPattern,
  {status = 500, code = 'server_error'} = {},
) {
  await page.route(matchPath(pattern), route =>
    route.fulfill({
      status,
      json: {code, message: 'Failure injected by the test', fields: {}},
    }),
  );
}

/** Answers matching requests with `json`. */
export async function stubRequests(
  page: Page,
  pattern: PathPattern,
  json: object,
) {
  await page.route(matchPath(pattern), route => route.fulfill({json}));
}

/** Answers matching requests with an empty page of results. */
export async function stubEmptyList(page: Page, pattern: PathPattern) {
  await stubRequests(page, pattern, {results: [], next: null});
}

/** Sends every later request to the server again. */
export async function restoreRequests(page: Page) {
  await page.unrouteAll({behavior: 'ignoreErrors'});
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}
