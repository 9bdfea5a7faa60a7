import type {Page} from '@playwright/test';
import {expect, holdRequests, type Persona, test} from './support';
import {
  ENGLISH as t,
  findButton,
  openTab,
  pressFirstButton,
} from './support/locators';
import {waitForRendering} from './support/scenes';

/** A tab, then a part of the label of each button that opens the next screen. */
type ScreenPath = [tab: string, ...buttons: string[]];

const SCREEN_PATHS: Partial<Record<Persona, ScreenPath[]>> = {
  patient: [
    ['Home', t('home:tiles.prescriptions')],
    ['Home', t('home:tiles.record')],
    ['Chat', 'Rash on my forearm'],
    ['Appointments', 'Painful left knee', t('appointments:detail.reschedule')],
    ['Settings', t('family:title')],
    ['Settings', t('accessLog:viewers.title')],
    ['Settings', t('auth:devices.title')],
  ],
  gp: [
    ['Inbox', 'Swollen ankles', t('inbox:thread.summary')],
    ['Inbox', t('inbox:archive.open')],
    [
      'Schedule',
      t('schedule:booking.title'),
      'Jan van der Berg',
      'Heart check-up',
    ],
    ['Repeats', 'Anna de Vries', t('summary:openRecord')],
    ['Patients', 'Jan van der Berg'],
    ['More', t('triage:review.title'), 'Jan van der Berg'],
    ['More', t('record:drafts.title')],
    ['More', t('triage:questionSet.title')],
  ],
  admin: [
    ['Patients', t('patients:letters.title')],
    ['More', t('admin:staff.title'), 'Dr M. Visser'],
    ['More', t('accessLog:title')],
  ],
};

/** Files, the preview and its stand-ins are not a screen's data. */
const DATA_PATH = /^\/(?!attachments|dev|preview)/;

function findSkeletons(page: Page) {
  return page.getByRole('progressbar', {name: t('common:loading')});
}

/** The last frames let a request that depends on the response start. */
async function waitForContent(page: Page) {
  await expect(findSkeletons(page)).toHaveCount(0);
  await waitForRendering(page);
}

async function returnToTabs(page: Page) {
  const backButton = findButton(page, t('common:actions.back'));
  while (await backButton.isVisible()) {
    await backButton.click();
    await waitForRendering(page);
  }
}

/** Opens each screen of `paths`, and awaits `onOpened` when it has rendered. */
async function visitScreens(
  page: Page,
  paths: ScreenPath[],
  onOpened: (screenName: string) => Promise<void>,
) {
  for (const path of paths) {
    for (const [index, name] of path.entries()) {
      await (index === 0 ? openTab(page, name) : pressFirstButton(page, name));
      await waitForRendering(page);
      await onOpened(path.slice(0, index + 1).join(' > '));
    }
    await returnToTabs(page);
  }
}

/** Collects each URL once, so that a refetch after an event does not count. */
function recordDataUrls(page: Page, urls: Set<string>) {
  page.on('request', request => {
    const {protocol, pathname, search} = new URL(request.url());
    if (
      protocol === 'http:' &&
      request.method() === 'GET' &&
      DATA_PATH.test(pathname)
    ) {
      urls.add(pathname + search);
    }
  });
}

test.use({hasHistory: true});

for (const [persona, paths] of Object.entries(SCREEN_PATHS)) {
  test(`each screen of the ${persona} opens with at most one request`, async ({
    openApp,
  }) => {
    const urls = new Set<string>();
    const page = await openApp(persona as Persona, {
      beforeLaunch: async blankPage => recordDataUrls(blankPage, urls),
    });
    await waitForContent(page);
    let previousCount = urls.size;

    await visitScreens(page, paths, async screenName => {
      await waitForContent(page);
      const newUrls = [...urls].slice(previousCount);
      previousCount = urls.size;
      expect(
        newUrls.length,
        `${screenName} requests ${newUrls}`,
      ).toBeLessThanOrEqual(1);
    });
  });

  test(`each visited screen of the ${persona} shows without a response`, async ({
    openApp,
  }) => {
    const page = await openApp(persona as Persona);
    await visitScreens(page, paths, () => waitForContent(page));

    await holdRequests(page, DATA_PATH);

    await visitScreens(page, paths, async screenName => {
      expect(await findSkeletons(page).count(), screenName).toBe(0);
    });
  });
}
