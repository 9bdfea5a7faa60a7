import {
  expect,
  expectTranslation,
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
  type Scene,
  type SceneContext,
} from '../support';
import {sendMessage, typeMessage} from '../support/chat';
import {expandToolbar, findInboxRow, openInboxThread} from '../support/inbox';
import {findButton, findRow} from '../support/locators';
import {openMoreRows} from '../support/more';

const REFERRAL = 'Referral for physiotherapy';

function findButtonByKey({page, t}: SceneContext, key: string) {
  return findButton(page, t(key));
}

/** For the buttons that only a phone has. */
async function pressIfVisible(context: SceneContext, key: string) {
  if (await findButtonByKey(context, key).isVisible()) {
    await findButtonByKey(context, key).click();
  }
}

async function openSearchResult(context: SceneContext, subject: string) {
  await findButtonByKey(context, 'inbox:archive.search').click();
  await context.page.getByRole('searchbox').fill(subject);
  await expect(
    context.page.getByRole('tab', {name: context.t('inbox:filters.closed')}),
  ).toBeHidden();
  await openInboxThread(context.page, subject);
}

/** Replies while offline, and lets the patient write again before the reply is sent. */
async function sendOutdatedReply(context: SceneContext) {
  const {page, createApiClient} = context;
  const {results} = await (
    await createApiClient('assistant')
  ).get('/inbox', {filter: 'mine'});
  await openInboxThread(page, REFERRAL);
  await goOffline(page);
  await typeMessage(context, 'I have sent the letter again.');
  await findButtonByKey(context, 'common:actions.send').click();
  const body = 'They have just found it after all.';
  await sendMessage(await createApiClient('patient'), {
    threadId: results[0].id,
    body,
  });
  await goOnline(page);
  await expect(page.getByRole('log').getByText(body)).toBeVisible();
  await expect(
    findButtonByKey(context, 'chat:message.sendAnyway'),
  ).toBeVisible();
}

function buildScene(
  name: string,
  navigate: Scene['navigate'],
  options: Partial<Scene> = {},
): Scene {
  return {name, persona: 'assistant', navigate, ...options};
}

/** Opens the referral thread and presses the buttons with `keys`, which leads to `expectedKey`. */
function buildThreadScene(name: string, keys: string[], expectedKey: string) {
  return buildScene(name, async context => {
    await openInboxThread(context.page, REFERRAL);
    await expandToolbar(context.page, context.t('inbox:thread.showActions'));
    for (const key of keys) {
      await findButtonByKey(context, key).click();
    }
    await expectTranslation(context, expectedKey);
  });
}

export const scenes: Scene[] = [
  buildScene('list', ({page}) =>
    expect(findInboxRow(page, REFERRAL)).toBeVisible(),
  ),
  buildScene(
    'list-empty',
    context => expectTranslation(context, 'inbox:empty.open.title'),
    {hasHistory: false},
  ),
  buildScene(
    'list-loading',
    ({page}) => expect(page.getByRole('progressbar')).toBeVisible(),
    {
      arrange: ({page}) => holdRequests(page, '/inbox'),
    },
  ),
  buildScene(
    'list-failed',
    context => expectTranslation(context, 'inbox:loadFailed'),
    {
      arrange: ({page}) => failRequests(page, '/inbox'),
    },
  ),
  buildScene('answered', async context => {
    await findButtonByKey(context, 'inbox:archive.open').click();
    await expect(findInboxRow(context.page, 'Rash')).toBeVisible();
  }),
  buildThreadScene('thread', [], 'inbox:thread.release'),
  buildScene('thread-note', async context => {
    const {page, t} = context;
    await openSearchResult(context, 'Earache');
    await page.getByRole('radio', {name: t('inbox:reply.modes.note')}).click();
    await typeMessage(context, 'Third time this winter.');
  }),
  buildScene('thread-replied', async context => {
    await openInboxThread(context.page, REFERRAL);
    await typeMessage(context, 'I have sent the letter again.');
    await findButtonByKey(context, 'common:actions.send').click();
    await expect(
      context.page.getByRole('button', {name: /: Henk Oosterhuis$/}),
    ).toBeVisible();
  }),
  buildScene('thread-conflict', sendOutdatedReply),
  buildScene('unsent-banner', async context => {
    const {page, t} = context;
    await sendOutdatedReply(context);
    await pressIfVisible(context, 'common:actions.back');
    await openInboxThread(page, 'Swollen ankles');
    await expect(findButton(page, t('inbox:unsent', {count: 1}))).toBeVisible();
  }),
  buildScene(
    'thread-loading',
    async ({page}) => {
      await findInboxRow(page, REFERRAL).click();
      await expect(page.getByRole('progressbar').first()).toBeVisible();
    },
    {arrange: ({page}) => holdRequests(page, /\/messages$/)},
  ),
  buildScene('thread-closed', async context => {
    await openSearchResult(context, 'Flu vaccination');
    await expectTranslation(context, 'inbox:thread.closed');
  }),
  buildThreadScene('forward', ['inbox:thread.forward'], 'inbox:forward.submit'),
  buildThreadScene('close', ['inbox:thread.close'], 'inbox:close.waitingTitle'),
  buildThreadScene(
    'template-picker',
    ['inbox:templates.open'],
    'inbox:templates.manage',
  ),
  buildThreadScene(
    'template-list',
    ['inbox:templates.open', 'inbox:templates.manage'],
    'inbox:templates.add',
  ),
  buildThreadScene(
    'template-form',
    ['inbox:templates.open', 'inbox:templates.manage', 'inbox:templates.add'],
    'inbox:templates.textHint',
  ),
  buildScene('new-thread', async context => {
    await openSearchResult(context, 'Flu vaccination');
    await findButtonByKey(context, 'inbox:newThread.title').click();
    await expectTranslation(context, 'inbox:templates.use');
  }),
  buildScene('list-draft', async context => {
    await openInboxThread(context.page, REFERRAL);
    await typeMessage(context, 'I will send the letter');
    await pressIfVisible(context, 'common:actions.back');
    await expectTranslation(context, 'inbox:tags.draft');
  }),
  buildScene('list-offline', async context => {
    await expect(findInboxRow(context.page, REFERRAL)).toBeVisible();
    await goOffline(context.page);
    await expectTranslation(context, 'common:offline');
  }),
  buildScene('search-empty', async context => {
    await findButtonByKey(context, 'inbox:archive.search').click();
    await context.page.getByRole('searchbox').fill('Zwart');
    await expectTranslation(context, 'inbox:empty.search.title');
  }),
  buildScene('patient-summary', async context => {
    await openInboxThread(context.page, REFERRAL);
    await pressIfVisible(context, 'inbox:thread.summary');
    await expectTranslation(context, 'summary:nextAppointment');
  }),
  buildScene('patient-picker', async context => {
    await findButtonByKey(context, 'inbox:newThread.choosePatient').click();
    await context.page.getByRole('searchbox').fill('celik');
    await expect(
      context.page.getByRole('button', {name: /^Elif/}),
    ).toBeVisible();
  }),
  buildScene(
    'new-thread-unreachable',
    async context => {
      await findButtonByKey(context, 'inbox:newThread.choosePatient').click();
      await findRow(context.page, 'Wei').click();
      await expectTranslation(context, 'inbox:errors.patient_unreachable');
    },
    {hasHistory: false},
  ),
  buildScene(
    'thread-failed',
    async context => {
      await findInboxRow(context.page, REFERRAL).click();
      await expectTranslation(context, 'common:actions.retry');
    },
    {arrange: ({page}) => failRequests(page, /^\/threads\//)},
  ),
  buildScene(
    'template-list-empty',
    async context => {
      const {page, t} = context;
      await openMoreRows(page, [t('inbox:templates.title')], t);
      await expectTranslation(context, 'inbox:templates.emptyTitle');
    },
    {hasHistory: false},
  ),
  buildScene('template-delete', async context => {
    const {page, t} = context;
    const rowNames = [
      t('inbox:templates.title'),
      'Normal results',
      t('inbox:templates.delete'),
    ];
    await openMoreRows(page, rowNames, t);
    await expectTranslation(context, 'inbox:templates.deleteTitle');
  }),
  buildScene(
    'more',
    async context => {
      await openMoreRows(context.page, [], context.t);
      await expectTranslation(context, 'triage:questionSet.title');
    },
    {persona: 'gp'},
  ),
];
