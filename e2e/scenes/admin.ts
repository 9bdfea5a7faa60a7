import {
  expect,
  expectTranslation,
  failRequests,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {findField, pressButton} from '../support/locators';
import {openMoreRows} from '../support/more';

function openStaffRows({page, t}: SceneContext, ...names: string[]) {
  return openMoreRows(page, [t('admin:staff.title'), ...names], t);
}

function openPracticeForm({page, t}: SceneContext) {
  return openMoreRows(page, [t('admin:practice.title')], t);
}

async function changeStaff({createApiClient, practice}: SceneContext) {
  const api = await createApiClient('admin');
  await api.post('/staff', {
    displayName: 'Eva van den Heuvel-Oostrom',
    role: 'assistant',
  });
  await api.patch(`/staff/${practice.logins.colleague.userId}`, {
    isActive: false,
  });
}

const adminScenes: Omit<Scene, 'persona'>[] = [
  {
    name: 'staff-list',
    arrange: changeStaff,
    async navigate(context) {
      await openStaffRows(context);
      await expect(
        context.page.getByRole('button', {name: /^Eva/}),
      ).toBeVisible();
    },
  },
  {
    name: 'staff-list-loading',
    arrange: ({page}) => holdRequests(page, '/staff/accounts'),
    async navigate(context) {
      await openStaffRows(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'staff-list-failed',
    arrange: ({page}) => failRequests(page, '/staff/accounts'),
    async navigate(context) {
      await openStaffRows(context);
      await expect(
        context.page.getByRole('button', {
          name: context.t('common:actions.retry'),
        }),
      ).toBeVisible();
    },
  },
  {
    name: 'staff-member',
    arrange: changeStaff,
    async navigate(context) {
      await openStaffRows(context, 'Eva');
      await expect(context.page.getByText(/^e\.vandenheuvel/)).toBeVisible();
    },
  },
  {
    name: 'deactivate',
    async navigate(context) {
      const {page, t} = context;
      await openStaffRows(
        context,
        'Dr M. Visser',
        t('admin:actions.deactivate.label'),
      );
      await expect(
        page.getByText(t('admin:actions.deactivate.confirm')),
      ).toBeVisible();
    },
  },
  {
    name: 'issued-code',
    async navigate(context) {
      const {page, t} = context;
      await openStaffRows(
        context,
        'Dr M. Visser',
        t('admin:actions.issueCode.label'),
      );
      await pressButton(page, t('admin:actions.issueCode.confirm'));
      await expect(
        page.getByText(t('auth:issuedCode.shownOnce')),
      ).toBeVisible();
    },
  },
  {
    name: 'add-staff',
    async navigate(context) {
      const {page, t} = context;
      await openStaffRows(context, t('admin:add.title'));
      await expect(findField(page, t('admin:form.name'))).toBeVisible();
    },
  },
  {
    name: 'staff-added',
    async navigate(context) {
      const {page, t} = context;
      await openStaffRows(context, t('admin:add.title'));
      await findField(page, t('admin:form.name')).fill('Eva Bos');
      await pressButton(page, t('admin:add.submit'));
      await expect(
        page.getByText(t('auth:issuedCode.shownOnce')),
      ).toBeVisible();
    },
  },
  {
    name: 'edit-practice',
    viewportHeight: 1500,
    async navigate(context) {
      const {page, t} = context;
      await openPracticeForm(context);
      await expect(findField(page, t('admin:practice.name'))).toBeVisible();
    },
  },
  {
    name: 'edit-staff',
    async navigate(context) {
      await openStaffRows(
        context,
        'Dr M. Visser',
        context.t('admin:edit.title'),
      );
      await expectTranslation(context, 'admin:form.nameHint');
    },
  },
  {
    name: 'second-factor-warning',
    async navigate(context) {
      const {page, t} = context;
      await openPracticeForm(context);
      await page
        .getByRole('switch', {name: t('auth:secondFactor.title')})
        .click();
      await pressButton(page, t('common:actions.save'));
      await expectTranslation(context, 'admin:practice.turnOn.title');
    },
  },
  {
    name: 'more-without-hours',
    async arrange({createApiClient}) {
      const api = await createApiClient('admin');
      await api.patch('/practice', {openingHours: []});
    },
    async navigate(context) {
      await openMoreRows(context.page, [], context.t);
      await expectTranslation(context, 'admin:practice.setHours');
    },
  },
];

export const scenes: Scene[] = adminScenes.map(scene => ({
  ...scene,
  persona: 'admin',
  hasHistory: false,
}));
