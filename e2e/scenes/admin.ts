import {expect, failRequests, type Scene, type SceneContext} from '../support';
import {findField, pressButton} from '../support/locators';

async function openRows({page, t}: SceneContext, ...names: string[]) {
  await page.getByRole('tab', {name: t('settings:tabs.More')}).click();
  for (const name of names) {
    await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  }
}

function openStaffRows(context: SceneContext, ...names: string[]) {
  return openRows(context, context.t('admin:staff.title'), ...names);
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
      await openRows(context, t('admin:practice.title'));
      await expect(findField(page, t('admin:practice.name'))).toBeVisible();
    },
  },
];

export const scenes: Scene[] = adminScenes.map(scene => ({
  ...scene,
  persona: 'admin',
  hasHistory: false,
}));
