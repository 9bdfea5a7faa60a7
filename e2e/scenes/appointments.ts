import {
  expect,
  expectText,
  failRequests,
  goOffline,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {bookAppointmentIn} from '../support/appointments';
import {pressButton, pressFirstButton} from '../support/locators';

const LIST_PATH = /\/appointments$/;

async function openList({page, t}: SceneContext) {
  await page.getByRole('tab', {name: t('appointments:title')}).click();
}

async function openAppointment(context: SceneContext, reason: string) {
  await openList(context);
  await context.page.getByRole('button', {name: reason}).last().click();
  await expect(context.page.getByRole('group', {name: reason})).toBeVisible();
}

async function startBooking(context: SceneContext) {
  await openList(context);
  await context.page
    .getByRole('button', {name: context.t('appointments:book')})
    .click();
}

async function enterReason(context: SceneContext) {
  await startBooking(context);
  await context.page
    .getByRole('textbox', {name: context.t('appointments:booking.reasonLabel')})
    .fill('A cough that has lasted three weeks');
}

async function pressContinue({page, t}: SceneContext) {
  await page.getByRole('button', {name: t('common:actions.continue')}).click();
}

async function openPicker(context: SceneContext) {
  await enterReason(context);
  await pressContinue(context);
}

async function selectSlot(context: SceneContext) {
  const {page, t} = context;
  await openPicker(context);
  await page
    .getByRole('button', {name: t('appointments:calendar.nextWeek')})
    .click();
  await page.getByRole('radio', {name: '09:40'}).click();
  await expect(page.getByRole('radio', {name: '09:40'})).toBeChecked();
}

async function openConfirmation(context: SceneContext) {
  await selectSlot(context);
  await pressContinue(context);
  await expect(
    context.page.getByRole('heading', {
      name: context.t('appointments:confirm.title'),
    }),
  ).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: 'upcoming',
    persona: 'patient',
    async navigate(context) {
      await openList(context);
      await expectText(context, 'Painful left knee');
    },
  },
  {
    name: 'past',
    persona: 'patient',
    async navigate(context) {
      await openList(context);
      await context.page
        .getByRole('tab', {name: context.t('appointments:list.past')})
        .click();
      await expectText(context, 'Yearly diabetes check');
    },
  },
  {
    name: 'list-empty',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openList(context);
      await expectText(
        context,
        context.t('appointments:list.empty.upcoming.message'),
      );
    },
  },
  {
    name: 'list-error',
    persona: 'patient',
    hasHistory: false,
    arrange: ({page}) => failRequests(page, LIST_PATH),
    async navigate(context) {
      await openList(context);
      await expectText(context, context.t('appointments:list.loadFailed'));
    },
  },
  {
    name: 'list-loading',
    persona: 'patient',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, LIST_PATH),
    async navigate(context) {
      await openList(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'detail-error',
    persona: 'patient',
    arrange: ({page}) =>
      failRequests(page, /^\/appointments\/[^/]+$/, {
        status: 404,
        code: 'not_found',
      }),
    async navigate(context) {
      await openList(context);
      await pressFirstButton(context.page, 'Painful left knee');
      await expectText(context, context.t('appointments:detail.loadFailed'));
    },
  },
  {
    name: 'detail',
    persona: 'patient',
    navigate: context => openAppointment(context, 'Painful left knee'),
  },
  {
    name: 'cancel-dialog',
    persona: 'patient',
    async navigate(context) {
      await openAppointment(context, 'Painful left knee');
      await context.page
        .getByRole('button', {name: context.t('appointments:detail.cancel')})
        .click();
      await expectText(context, context.t('appointments:cancelDialog.title'));
    },
  },
  {
    name: 'reschedule',
    persona: 'patient',
    async navigate(context) {
      await openAppointment(context, 'Painful left knee');
      await context.page
        .getByRole('button', {
          name: context.t('appointments:detail.reschedule'),
        })
        .click();
      await expectText(context, context.t('appointments:picker.selectTime'));
    },
  },
  {
    name: 'video-detail',
    persona: 'patient',
    navigate: context => openAppointment(context, 'Blood pressure results'),
  },
  {
    name: 'call-prompt',
    persona: 'patient',
    async navigate(context) {
      await openAppointment(context, 'Blood pressure results');
      await context.page
        .getByRole('button', {name: context.t('appointments:detail.cancel')})
        .click();
      await expectText(context, context.t('appointments:callPrompt.message'));
    },
  },
  {
    name: 'cancelled-by-practice',
    persona: 'patient',
    hasHistory: false,
    async arrange({createApiClient, practice}) {
      const api = await createApiClient('gp');
      const {id} = await bookAppointmentIn(api, {
        staffId: practice.logins.gp.userId,
        patientId: practice.patientIds.patient,
        minutes: 3000,
      });
      await api.post(`/appointments/${id}/cancel`);
    },
    navigate: context => openAppointment(context, 'Painful left knee'),
  },
  {
    name: 'limit',
    persona: 'senior',
    async navigate(context) {
      await startBooking(context);
      await expectText(
        context,
        context.t('appointments:limit.title', {count: 3}),
      );
    },
  },
  {
    name: 'reason',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await enterReason(context);
      await expectText(context, context.t('appointments:booking.typeLabel'));
    },
  },
  {
    name: 'discard-reason',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await enterReason(context);
      await context.page
        .getByRole('button', {name: context.t('common:actions.back')})
        .click();
      await expectText(context, context.t('common:discard.title'));
    },
  },
  {name: 'picker', persona: 'patient', navigate: selectSlot},
  {
    name: 'picker-loading',
    persona: 'patient',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, '/slots/free'),
    async navigate(context) {
      await openPicker(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'picker-empty',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await openPicker(context);
      await expectText(context, context.t('appointments:picker.noneLater'));
    },
  },
  {
    name: 'picker-offline',
    persona: 'patient',
    hasHistory: false,
    async navigate(context) {
      await enterReason(context);
      await goOffline(context.page);
      await pressContinue(context);
      await expectText(context, context.t('appointments:picker.offline'));
    },
  },
  {name: 'confirm', persona: 'patient', navigate: openConfirmation},
  {
    name: 'booked',
    persona: 'patient',
    async navigate(context) {
      await openConfirmation(context);
      await pressButton(context.page, context.t('appointments:confirm.book'));
      await expectText(context, context.t('appointments:detail.reschedule'));
    },
  },
  {
    name: 'slot-taken',
    persona: 'patient',
    async navigate(context) {
      const {page, t, createApiClient, practice} = context;
      const api = await createApiClient('traveller');
      await openConfirmation(context);
      await page.route(LIST_PATH, async route => {
        if (route.request().method() === 'POST') {
          await api.post(
            `/patients/${practice.patientIds.traveller}/appointments`,
            route.request().postDataJSON(),
          );
        }
        await route.continue();
      });
      await page
        .getByRole('button', {name: t('appointments:confirm.book')})
        .click();
      await expectText(context, t('appointments:errors.slot_taken'));
    },
  },
];
