import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  type Scene,
  type SceneContext,
  stubRequests,
} from '../support';
import {fillDate, findButton, pressFirstButton} from '../support/locators';

async function openSchedule({page, t}: SceneContext) {
  await page.getByRole('tab', {name: t('schedule:title')}).click();
}

async function openNextWeek(context: SceneContext) {
  await openSchedule(context);
  await pressFirstButton(
    context.page,
    context.t('appointments:calendar.nextWeek'),
  );
  await expect(
    context.page.getByRole('button', {name: /^09:40/}).first(),
  ).toBeVisible();
}

async function openSlotSheet(context: SceneContext) {
  await openNextWeek(context);
  await pressFirstButton(
    context.page,
    new RegExp(`^09:40.*${context.t('schedule:states.free')}`),
  );
  await expectText(context, context.t('schedule:slot.remove'));
}

async function openPatternForm(context: SceneContext) {
  const {page, t} = context;
  await openNextWeek(context);
  await pressFirstButton(context.page, t('schedule:add.title'));
  await page.getByRole('tab', {name: t('schedule:add.weekly')}).click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
}

async function openPatientSearch(context: SceneContext) {
  await openSchedule(context);
  await pressFirstButton(context.page, context.t('schedule:booking.title'));
}

async function openAppointment(context: SceneContext) {
  await openPatientSearch(context);
  await context.page.getByRole('searchbox').fill('vries');
  await pressFirstButton(context.page, /^Anna de Vries/);
  await pressFirstButton(context.page, /Blood pressure results/);
  await expectText(context, context.t('schedule:appointment.outcome'));
}

async function openRangeForm(context: SceneContext) {
  await openSchedule(context);
  await pressFirstButton(context.page, context.t('schedule:range.title'));
  await expectText(context, context.t('schedule:range.explanations.block'));
}

async function reviewRange(context: SceneContext) {
  const {page, t} = context;
  await openRangeForm(context);
  const lastDate = new Date(Date.now() + 7 * 24 * 60 * 60_000);
  await fillDate(
    page,
    t('schedule:add.lastDate'),
    lastDate.toISOString().slice(0, 10),
    t,
  );
  await pressFirstButton(context.page, t('schedule:range.review'));
}

const GP_NAME = 'Dr M. Visser';

export const scenes: Scene[] = [
  {
    name: 'day',
    persona: 'gp',
    async navigate(context) {
      await openSchedule(context);
      await expectText(context, GP_NAME);
    },
  },
  {
    name: 'empty',
    persona: 'admin',
    hasHistory: false,
    async navigate(context) {
      await openSchedule(context);
      await expectText(context, context.t('schedule:empty.message'));
    },
  },
  {
    name: 'no-clinicians',
    persona: 'admin',
    hasHistory: false,
    arrange: ({page}) =>
      stubRequests(page, '/schedule', {
        clinicians: [],
        staffId: null,
        weekStart: '2035-01-15',
        slots: [],
        waitingPatients: [],
      }),
    async navigate(context) {
      await openSchedule(context);
      await expectText(context, context.t('schedule:empty.noClinicians'));
    },
  },
  {
    name: 'error',
    persona: 'assistant',
    hasHistory: false,
    arrange: ({page}) => failRequests(page, '/schedule'),
    async navigate(context) {
      await openSchedule(context);
      await expectText(context, context.t('schedule:loadFailed'));
    },
  },
  {
    name: 'loading',
    persona: 'assistant',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, '/schedule'),
    async navigate(context) {
      await openSchedule(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'clinician-sheet',
    persona: 'assistant',
    async navigate(context) {
      const {page, t} = context;
      await openSchedule(context);
      // A tablet shows the choices as chips, without a sheet.
      const choice = page.getByRole('radio', {name: GP_NAME});
      const picker = findButton(
        page,
        new RegExp(`^${t('schedule:clinician')}`),
      );
      await expect(picker.or(choice)).toBeVisible();
      if (await picker.isVisible()) {
        await picker.click();
      }
      await expect(choice).toBeVisible();
    },
  },
  {
    name: 'slot-sheet',
    persona: 'assistant',
    navigate: openSlotSheet,
  },
  {
    name: 'add-single',
    persona: 'assistant',
    hasHistory: false,
    async navigate(context) {
      await openSchedule(context);
      await expectText(context, GP_NAME);
      await pressFirstButton(context.page, context.t('schedule:add.title'));
      await expectText(context, context.t('schedule:add.time'));
    },
  },
  {
    name: 'add-pattern',
    persona: 'assistant',
    viewportHeight: 1100,
    navigate: openPatternForm,
  },
  {
    name: 'pattern-preview',
    persona: 'assistant',
    async navigate(context) {
      await openPatternForm(context);
      await pressFirstButton(context.page, context.t('schedule:add.preview'));
      await expectText(
        context,
        context.t('schedule:preview.slotCount', {count: 24}),
      );
    },
  },
  {
    name: 'range-form',
    persona: 'assistant',
    hasHistory: false,
    navigate: openRangeForm,
  },
  {
    name: 'range-patients',
    persona: 'assistant',
    async navigate(context) {
      await reviewRange(context);
      await expectText(context, context.t('schedule:range.affectedMessage'));
    },
  },
  {
    name: 'range-call-list',
    persona: 'assistant',
    async navigate(context) {
      const {t} = context;
      await reviewRange(context);
      await pressFirstButton(
        context.page,
        new RegExp(
          t('schedule:range.confirm.cancel', {count: 99}).replace('99', '\\d+'),
        ),
      );
      await expectText(context, t('schedule:range.callList.title'));
    },
  },
  {
    name: 'range-admin',
    persona: 'admin',
    async navigate(context) {
      await reviewRange(context);
      await expectText(context, context.t('schedule:range.askColleague'));
    },
  },
  {
    name: 'appointment',
    persona: 'gp',
    viewportHeight: 1100,
    navigate: openAppointment,
  },
  {
    name: 'appointment-completed',
    persona: 'gp',
    viewportHeight: 1100,
    async navigate(context) {
      const {page, t} = context;
      await openAppointment(context);
      await page
        .getByRole('button', {
          name: t('schedule:appointment.outcomes.completed'),
        })
        .click();
      await expectText(context, t('schedule:appointment.corrections.noShow'));
    },
  },
  {
    name: 'confirm-for-patient',
    persona: 'assistant',
    async navigate(context) {
      const {page, t} = context;
      await openSlotSheet(context);
      await page
        .getByRole('dialog')
        .getByRole('button', {name: t('schedule:slot.book')})
        .click();
      await pressFirstButton(context.page, /^Jan van der Berg/);
      await page.getByRole('textbox').fill('Dizzy since Friday');
      await pressFirstButton(context.page, t('common:actions.continue'));
      await expectText(context, t('appointments:confirm.patientIsNotified'));
    },
  },
  {
    name: 'find-patient',
    persona: 'assistant',
    async navigate(context) {
      await openPatientSearch(context);
      await expect(
        context.page.getByRole('button', {name: /^Jan van der Berg/}),
      ).toBeVisible();
    },
  },
  {
    name: 'book-for-patient',
    persona: 'assistant',
    async navigate(context) {
      await openPatientSearch(context);
      await pressFirstButton(context.page, /^Jan van der Berg/);
      await expectText(context, context.t('schedule:booking.planned'));
    },
  },
];
