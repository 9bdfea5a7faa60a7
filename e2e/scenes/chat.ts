import {
  expect,
  expectTranslation,
  failRequests,
  goOffline,
  holdRequests,
  type Scene,
  type SceneContext,
  setPermissionStatus,
} from '../support';
import {
  buildPdf,
  buildPhoto,
  findInThread,
  openChatTab,
  openThread,
  OVERSIZED_PDF,
  pickFiles,
  typeMessage,
} from '../support/chat';
import {findButton} from '../support/locators';

const RASH_SUBJECT = 'Rash on my forearm';
const LIST_PATH = /\/threads$/;
const DOWNLOAD_PATH = /^\/attachments\/[^/]+$/;

async function openRashThread({page}: SceneContext) {
  await openThread(page, RASH_SUBJECT);
  await expect(findInThread(page, /^Thanks for the photo/)).toBeVisible();
}

async function openNewThread({page, t}: SceneContext) {
  await openChatTab(page);
  await findButton(page, t('chat:list.newMessage')).click();
  await expect(findButton(page, t('chat:newThread.send'))).toBeVisible();
}

async function startDraft(context: SceneContext) {
  await openNewThread(context);
  await typeMessage(context, 'Can I take ibuprofen with my other medicines?');
}

async function openUploadSheet(context: SceneContext) {
  await openRashThread(context);
  await findButton(context.page, context.t('attachments:attach')).click();
  await expect(context.page.getByRole('dialog')).toBeVisible();
}

async function sendMessageText(context: SceneContext, text: string) {
  await typeMessage(context, text);
  await findButton(context.page, context.t('common:actions.send')).click();
}

async function attachFiles(context: SceneContext) {
  const {page, t} = context;
  const files = [await buildPhoto(page), await buildPdf(page)];
  await openUploadSheet(context);
  await pickFiles(page, t('attachments:sources.file'), files);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function sendFailingMessage(context: SceneContext) {
  const {page, t} = context;
  await failRequests(page, '/attachments');
  await attachFiles(context);
  await sendMessageText(context, 'This is how it looks today.');
  await expect(findButton(page, t('chat:message.retry'))).toBeInViewport();
}

async function openAttachment(context: SceneContext, name: RegExp) {
  await openRashThread(context);
  await context.page.getByRole('log').hover();
  await context.page.mouse.wheel(0, -2000);
  await context.page.getByRole('button', {name}).click();
}

const patientScenes: Omit<Scene, 'persona'>[] = [
  {
    name: 'list',
    async navigate({page}) {
      await openChatTab(page);
      await expect(page.getByText(RASH_SUBJECT)).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    hasHistory: false,
    async navigate({page, t}) {
      await openChatTab(page);
      await expect(page.getByText(t('chat:list.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'list-loading',
    hasHistory: false,
    arrange: ({page}) => holdRequests(page, LIST_PATH),
    async navigate({page}) {
      await openChatTab(page);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'list-failed',
    hasHistory: false,
    arrange: ({page}) => failRequests(page, LIST_PATH),
    async navigate({page, t}) {
      await openChatTab(page);
      await expect(page.getByText(t('chat:list.loadFailed'))).toBeVisible();
    },
  },
  {
    name: 'list-draft',
    async navigate(context) {
      await startDraft(context);
      await findButton(context.page, context.t('common:actions.back')).click();
      await expectTranslation(context, 'chat:status.draft');
    },
  },
  {name: 'new-thread', hasHistory: false, navigate: openNewThread},
  {
    name: 'new-thread-offline',
    hasHistory: false,
    async navigate(context) {
      await openNewThread(context);
      await goOffline(context.page);
      await expectTranslation(context, 'chat:newThread.offline');
    },
  },
  {
    name: 'new-thread-discard',
    hasHistory: false,
    async navigate(context) {
      await startDraft(context);
      await findButton(
        context.page,
        context.t('chat:newThread.discard'),
      ).click();
      await expectTranslation(context, 'chat:newThread.discardTitle');
    },
  },
  {name: 'thread', navigate: openRashThread},
  {
    name: 'thread-loading',
    arrange: ({page}) => holdRequests(page, /\/messages$/),
    async navigate({page}) {
      await openThread(page, RASH_SUBJECT);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'thread-load-failed',
    arrange: ({page}) => failRequests(page, /\/messages$/),
    async navigate(context) {
      await openThread(context.page, RASH_SUBJECT);
      await expectTranslation(context, 'chat:thread.loadFailed');
    },
  },
  {
    name: 'thread-closed',
    async navigate({page, t}) {
      await openThread(page, 'Flu vaccination');
      await expect(page.getByText(t('chat:thread.closedTitle'))).toBeVisible();
    },
  },
  {
    name: 'thread-offline',
    async navigate(context) {
      const {page, t} = context;
      await openRashThread(context);
      await goOffline(page);
      await sendMessageText(context, 'Thank you. Can I still swim?');
      await expect(
        findInThread(page, t('chat:message.waitingForConnection')),
      ).toBeVisible();
    },
  },
  {name: 'thread-failed', navigate: sendFailingMessage},
  {
    name: 'thread-failed-delete',
    async navigate(context) {
      await sendFailingMessage(context);
      await findButton(
        context.page,
        context.t('common:actions.delete'),
      ).click();
      await expectTranslation(context, 'chat:message.deleteTitle');
    },
  },
  {
    name: 'composer-full',
    async navigate(context) {
      await attachFiles(context);
      await typeMessage(context, 'It itches a little less today. '.repeat(62));
      await expect(context.page.getByText(/1921/)).toBeVisible();
    },
  },
  {name: 'upload-sheet', navigate: openUploadSheet},
  {
    name: 'upload-rejected',
    async navigate(context) {
      const {page, t} = context;
      await openUploadSheet(context);
      await pickFiles(page, t('attachments:sources.file'), [OVERSIZED_PDF]);
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'upload-camera-denied',
    async navigate(context) {
      const {page, t} = context;
      await setPermissionStatus(page, 'camera', 'denied');
      await openUploadSheet(context);
      await findButton(page, t('attachments:sources.camera')).click();
      await expectTranslation(context, 'attachments:problem.cameraDenied');
    },
  },
  {
    name: 'viewer-photo',
    async navigate(context) {
      await openAttachment(context, /Forearm\.jpg/);
      await expect(context.page.getByText('100%')).toBeVisible();
    },
  },
  {
    name: 'viewer-failed',
    arrange: ({page}) => failRequests(page, DOWNLOAD_PATH),
    async navigate(context) {
      await openAttachment(context, /^Skin care\.pdf/);
      await expectTranslation(context, 'attachments:viewer.loadFailed');
    },
  },
  {
    name: 'viewer-unreadable',
    arrange: ({page}) =>
      page.route(
        ({pathname}) => DOWNLOAD_PATH.test(pathname),
        route =>
          route.fulfill({contentType: 'application/pdf', body: '%PDF-1.7'}),
      ),
    async navigate(context) {
      await openAttachment(context, /^Skin care\.pdf/);
      await expectTranslation(context, 'attachments:viewer.unreadableTitle');
    },
  },
  {
    name: 'viewer-pdf',
    async navigate(context) {
      const {page, t} = context;
      await openAttachment(context, /^Skin care\.pdf/);
      await expect(
        page.getByText(t('attachments:viewer.pageCount', {count: 1})),
      ).toBeVisible();
    },
  },
];

export const scenes: Scene[] = patientScenes.map(scene => ({
  ...scene,
  persona: 'patient',
}));
