import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {io} from 'socket.io-client';
import type {ApiClient} from './ApiClient';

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

export function findInboxRow(page: Page, text: string) {
  return page.getByRole('button', {name: new RegExp(`, .*${text}`)});
}

export async function openInboxThread(page: Page, subject: string) {
  await findInboxRow(page, subject).click();
  await expect(page.getByRole('log')).toBeVisible();
}
