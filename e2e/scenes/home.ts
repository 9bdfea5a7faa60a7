import {
  expect,
  expectTranslation,
  failRequests,
  goOffline,
  holdRequests,
  restartApp,
  type Scene,
  stubRequests,
} from '../support';

const HOME_PATH = /\/home$/;

export const scenes: Scene[] = [
  {
    name: 'overview',
    persona: 'patient',
    async navigate({page, t}) {
      await expect(
        page.getByText(t('home:readyMedicines', {count: 1})),
      ).toBeVisible();
    },
  },
  {
    name: 'offline',
    persona: 'senior',
    async navigate({page, t}) {
      await expect(page.getByRole('progressbar')).toBeHidden();
      await goOffline(page);
      await expect(page.getByText(t('common:offline'))).toBeVisible();
    },
  },
  {
    name: 'empty',
    persona: 'senior',
    hasHistory: false,
    async navigate({page, t}) {
      await expect(page.getByText(t('home:noAppointment'))).toBeVisible();
    },
  },
  {
    name: 'loading',
    persona: 'patient',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, HOME_PATH),
    async navigate({page}) {
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'render-failure',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      // A response without otherProfiles makes Home throw, which the error boundary catches.
      await stubRequests(context.page, HOME_PATH, {});
      await restartApp(context.page);
      await expectTranslation(context, 'settings:failure.title');
    },
  },
  {
    name: 'error',
    persona: 'patient',
    hasHistory: false,
    arrange: ({page}) => failRequests(page, HOME_PATH),
    async navigate({page, t}) {
      await expect(page.getByText(t('home:loadFailed'))).toBeVisible();
    },
  },
];
