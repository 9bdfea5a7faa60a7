import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {bookAppointmentIn} from './appointments';
import type {Fixtures} from './fixtures';
import {ENGLISH, findButton} from './locators';

export async function bookVideoConsult(
  {practice, createApiClient}: Pick<Fixtures, 'practice' | 'createApiClient'>,
  minutes = 8,
  patientId = practice.patientIds.patient,
) {
  return bookAppointmentIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    patientId,
    minutes,
    type: 'video',
    reason: 'Blood pressure results',
  });
}

export async function joinAsPatient(page: Page, t: TFunction = ENGLISH) {
  await page.getByRole('tab', {name: t('appointments:title')}).click();
  await findButton(page, t('appointments:video.join')).last().click();
}

/** Opens the appointment from the schedule's waiting list. */
export async function openWaitingAppointment(
  page: Page,
  t: TFunction = ENGLISH,
) {
  await page.getByRole('tab', {name: t('schedule:title')}).click();
  await expect(page.getByText(t('video:waitingList.title'))).toBeVisible();
  await findButton(page, /^(Anna de Vries|Elif Çelik)/)
    .first()
    .click();
}

export async function joinAsClinician(page: Page, t: TFunction = ENGLISH) {
  await openWaitingAppointment(page, t);
  await findButton(page, t('appointments:video.start')).click();
}

export async function startCall(page: Page, t: TFunction = ENGLISH) {
  await joinAsClinician(page, t);
  await findButton(page, t('video:start')).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Keeps the page's peer connections and captured tracks for inspection. */
export async function recordMedia(page: Page) {
  await page.addInitScript(() => {
    const connections: RTCPeerConnection[] = [];
    const tracks: MediaStreamTrack[] = [];
    Object.assign(window, {recorded: {connections, tracks}});
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        connections.push(this);
      }
    };
    const {mediaDevices} = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
}

declare const recorded: {
  connections: RTCPeerConnection[];
  tracks: MediaStreamTrack[];
};

export function countLiveTracks(page: Page) {
  return page.evaluate(
    () => recorded.tracks.filter(track => track.readyState === 'live').length,
  );
}

/** Describes the page's latest peer connection. */
export function readMediaStats(page: Page) {
  return page.evaluate(async () => {
    const report = await recorded.connections.at(-1)!.getStats();
    const entries = [...report.values()];
    const findInbound = (kind: string) =>
      entries.find(
        entry => entry.type === 'inbound-rtp' && entry.kind === kind,
      );
    const transport = entries.find(entry => entry.type === 'transport');
    const pair = report.get(transport?.selectedCandidatePairId);
    return {
      decodedFrameCount: findInbound('video')?.framesDecoded ?? 0,
      audioPacketCount: findInbound('audio')?.packetsReceived ?? 0,
      candidateTypes: [pair?.localCandidateId, pair?.remoteCandidateId].map(
        id => report.get(id)?.candidateType,
      ),
    };
  });
}

/** Stops the page's packets without telling its app or the peer, as a dead network does. */
export function cutMedia(page: Page) {
  return page.evaluate(() => {
    const connection = recorded.connections.at(-1)!;
    connection.close();
    // `close` fires no event, whereas a connection without a network reports `disconnected`.
    Object.defineProperty(connection, 'connectionState', {
      value: 'disconnected',
    });
    connection.dispatchEvent(new Event('connectionstatechange'));
  });
}

/** Acknowledges every `call:signal` with the error `code`. Call it before the app starts. */
export async function refuseCallSignals(page: Page, code: string) {
  const error = {code, message: 'Failure injected by the test', fields: {}};
  await page.routeWebSocket(/socket\.io/, client => {
    const server = client.connectToServer();
    client.onMessage(frame => {
      // Socket.IO frames an event as `42<id>[…]` and its acknowledgement as `43<id>[…]`.
      const eventId = /^42(\d+)\["call:signal"/.exec(frame.toString())?.[1];
      if (eventId) {
        client.send(`43${eventId}${JSON.stringify([{ok: false, error}])}`);
      } else {
        server.send(frame);
      }
    });
  });
}

/** Waits until each page has decoded new video frames and received new audio. */
export async function expectMediaToFlow(...pages: Page[]) {
  for (const page of pages) {
    await expect(page.getByRole('timer')).toBeVisible();
    const initial = await readMediaStats(page);
    await expect(async () => {
      const current = await readMediaStats(page);
      expect(current.decodedFrameCount).toBeGreaterThan(
        initial.decodedFrameCount + 5,
      );
      expect(current.audioPacketCount).toBeGreaterThan(
        initial.audioPacketCount,
      );
    }).toPass({timeout: 30_000});
  }
}

export async function openStartedCall(
  fixtures: Pick<Fixtures, 'practice' | 'createApiClient' | 'openApp'>,
) {
  const appointment = await bookVideoConsult(fixtures);
  const [patient, gp] = await Promise.all([
    fixtures.openApp('patient', {beforeLaunch: recordMedia}),
    fixtures.openApp('gp', {beforeLaunch: recordMedia}),
  ]);
  await joinAsPatient(patient);
  await startCall(gp);
  await expectMediaToFlow(patient, gp);
  return {appointment, patient, gp};
}
