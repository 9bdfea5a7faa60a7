import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {io} from 'socket.io-client';
import type {ApiClient} from './ApiClient';
import {findButton, findField} from './locators';
import type {SceneContext} from './scenes';

/** Sends a message over a socket of its own, and returns the acknowledgement's data. */
export async function sendMessage(api: ApiClient, payload: object) {
  const socket = io(process.env.PREVIEW_URL, {
    auth: {token: api.accessToken},
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    const acknowledgement = await socket.emitWithAck('message:send', {
      clientId: randomUUID(),
      ...payload,
    });
    expect(acknowledgement).toMatchObject({ok: true});
    return acknowledgement.data;
  } finally {
    socket.disconnect();
  }
}

export async function startThread(
  api: ApiClient,
  patientId: string,
  subject: string,
) {
  const threadId = randomUUID();
  await sendMessage(api, {
    threadId,
    body: 'I have a question.',
    newThread: {patientId, subject},
  });
  return threadId;
}

/** Replies as staff who have seen the whole thread. */
export async function sendReply(
  api: ApiClient,
  threadId: string,
  body: string,
) {
  const {lastMessageAt} = await api.get(`/threads/${threadId}`);
  return sendMessage(api, {threadId, body, seenUntil: lastMessageAt});
}

export async function closeThread(api: ApiClient, threadId: string) {
  const {lastMessageAt} = await api.get(`/threads/${threadId}`);
  await api.post(`/threads/${threadId}/close`, {seenUntil: lastMessageAt});
}

/** The texts of the newest page, oldest first. */
export async function listBodies(api: ApiClient, threadId: string) {
  const {results} = await api.get(`/threads/${threadId}/messages`);
  return results.map(({body}: {body: string}) => body).reverse();
}

export function findComposer(page: Page) {
  return page.getByRole('textbox', {name: 'Message', exact: true});
}

export function findInThread(page: Page, text: string | RegExp) {
  return page.getByRole('log').getByText(text, {exact: true});
}

export async function typeMessage({page, t}: SceneContext, text: string) {
  await findField(page, t('chat:composer.label')).fill(text);
}

export async function sendText(page: Page, text: string) {
  await findComposer(page).fill(text);
  await findButton(page, 'Send').click();
}

export async function openChatTab(page: Page) {
  await page.getByRole('tab', {name: /^Chat/}).click();
}

export async function openThread(page: Page, subject: string) {
  await openChatTab(page);
  await page.getByRole('button', {name: new RegExp(`^${subject}, `)}).click();
}

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Picks `files` from the source named `sourceLabel` in the open upload sheet. */
export async function pickFiles(
  page: Page,
  sourceLabel: string,
  files: TestFile[],
) {
  const chooser = page.waitForEvent('filechooser');
  await findButton(page, sourceLabel).click();
  await (await chooser).setFiles(files);
}

async function renderHtml(
  page: Page,
  html: string,
  capture: (source: Page) => Promise<Buffer>,
) {
  const source = await page.context().newPage();
  await source.setContent(html);
  const buffer = await capture(source);
  await source.close();
  return buffer;
}

export async function buildPhoto(page: Page): Promise<TestFile> {
  const buffer = await renderHtml(
    page,
    '<body style="height: 100vh; background: radial-gradient(circle, #d9776c, #f2cdb2 25%, #c98f6c)">',
    source => source.screenshot({type: 'jpeg'}),
  );
  return {name: 'Arm.jpg', mimeType: 'image/jpeg', buffer};
}

export async function buildPdf(page: Page): Promise<TestFile> {
  const buffer = await renderHtml(page, '<h1>Discharge letter</h1>', source =>
    source.pdf(),
  );
  return {name: 'Letter.pdf', mimeType: 'application/pdf', buffer};
}

export const OVERSIZED_PDF: TestFile = {
  name: 'Scan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(12 * 1024 * 1024, '%PDF-1.7\n'),
};

/** Relays the app's socket, with faults that the test switches. Call it before the app starts. */
export async function interceptSocket(page: Page) {
  const faults = {isRefusing: false, isLosingNextSend: false};
  await page.routeWebSocket(/socket\.io/, async client => {
    if (faults.isRefusing) {
      await client.close();
      return;
    }
    const server = client.connectToServer();
    let isMuted = false;
    client.onMessage(frame => {
      isMuted ||= faults.isLosingNextSend && frame.includes('message:send');
      server.send(frame);
    });
    server.onMessage(async frame => {
      if (isMuted) {
        // The server has stored the message, and the app receives no acknowledgement.
        faults.isLosingNextSend = false;
        await client.close();
      } else {
        client.send(frame);
      }
    });
  });
  return faults;
}
