import {randomBytes} from 'node:crypto';
import {
  type APIRequestContext,
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import {ApiClient} from './ApiClient';
import {launchApp, VIEWPORTS} from './app';
import {type Account, getCredentials, type Practice} from './practice';

export interface AppOptions extends BrowserContextOptions {
  fontScale?: number;
  /** Runs on the blank page, in time to intercept the app's first requests. */
  beforeLaunch?: (page: Page) => Promise<unknown>;
}

export interface Fixtures {
  /** `test.use({hasHistory: true})` gives `practice` the demo history as well as its people. */
  hasHistory: boolean;
  /** A practice that only this test uses. */
  practice: Practice;
  createPractice: (options?: {hasHistory: boolean}) => Promise<Practice>;
  createApiClient: (account: Account) => Promise<ApiClient>;
  /** Opens the app on a new device: signed in and unlocked, or at sign-in when `account` is null. */
  openApp: (account: Account | null, options?: AppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  hasHistory: [false, {option: true}],

  // The server throttles sign-in per source address and trusts a proxy on loopback to name it.
  // Each test stands for a separate client, so that tests do not share one limit.
  extraHTTPHeaders: async ({extraHTTPHeaders}, use) => {
    await use({
      ...extraHTTPHeaders,
      'X-Forwarded-For': `127.${randomBytes(3).join('.')}`,
    });
  },

  createPractice: async ({request}, use) => {
    await use((options = {hasHistory: false}) =>
      new ApiClient(request).post('/dev/practices', options),
    );
  },

  practice: async ({createPractice, hasHistory}, use) => {
    await use(await createPractice({hasHistory}));
  },

  createApiClient: async ({playwright, request, practice}, use) => {
    const contexts: APIRequestContext[] = [];
    await use(async account => {
      const {access} = await new ApiClient(request).post(
        '/login',
        getCredentials(practice, account),
      );
      const context = await playwright.request.newContext({
        extraHTTPHeaders: {Authorization: `Bearer ${access}`},
      });
      contexts.push(context);
      return new ApiClient(context, access);
    });
    await Promise.all(contexts.map(context => context.dispose()));
  },

  openApp: async ({browser, practice}, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (account, {fontScale, beforeLaunch, ...options} = {}) => {
      const context = await browser.newContext({
        viewport: VIEWPORTS.phone,
        locale: 'en-GB',
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      await beforeLaunch?.(page);
      await launchApp(
        page,
        account && getCredentials(practice, account),
        fontScale,
      );
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
