import {RECOVERY_TIMEOUT_MS} from '../../src/services/call/CallSession';
import type {EndReason} from '../../src/services/call/callState';
import {
  expect,
  expectText,
  goOffline,
  type Scene,
  type SceneContext,
  setPermissionStatus,
  stubEmptyList,
} from '../support';
import {findButton} from '../support/locators';
import {
  bookVideoConsult,
  cutMedia,
  joinAsClinician,
  joinAsPatient,
  openWaitingAppointment,
  recordMedia,
  refuseCallSignals,
  startCall,
} from '../support/video';

const PUSH_PATH = /\/dev\/push\//;

/** Delivers a video reminder through the push stand-in and taps it. */
async function openFromReminder(
  {page, practice}: SceneContext,
  appointmentId: string,
) {
  const data = {
    kind: 'videoReminder',
    patientId: practice.patientIds.patient,
    targetId: appointmentId,
  };
  const body = 'Video reminder';
  // The server's own notification about the appointment must not replace this one.
  await stubEmptyList(page, PUSH_PATH);
  await page.route(
    PUSH_PATH,
    route => route.fulfill({json: {results: [{title: 'Nabij', body, data}]}}),
    {times: 1},
  );
  await page.getByRole('status').filter({hasText: body}).click();
}

async function enterWaitingRoom({page, t}: SceneContext) {
  await joinAsPatient(page, t);
  await expect(page.getByRole('meter')).toBeVisible();
}

async function joinWithCameraPermission(
  {page, t}: SceneContext,
  status: 'denied' | 'unavailable',
) {
  await setPermissionStatus(page, 'camera', status);
  await joinAsPatient(page, t);
}

async function enterCallAsPatient(context: SceneContext) {
  await enterWaitingRoom(context);
  const gp = await context.openApp('gp');
  await startCall(gp);
  await expect(context.page.getByRole('timer')).toBeVisible();
  return gp;
}

async function addWaitingPatient({openApp}: SceneContext) {
  await joinAsPatient(await openApp('patient'));
}

async function enterCallAsClinician(context: SceneContext) {
  await addWaitingPatient(context);
  await startCall(context.page, context.t);
}

/** The server refuses the patient's `join` with `code`, which ends the call with `reason`. */
function buildRefusalScene(
  name: string,
  code: string,
  reason: EndReason,
): Scene {
  return {
    name,
    persona: 'patient',
    arrange: ({page}) => refuseCallSignals(page, code),
    async navigate(context) {
      await joinAsPatient(context.page, context.t);
      await expectEnding(context, reason);
    },
  };
}

async function interruptCall(context: SceneContext) {
  await goOffline(context.page);
  await cutMedia(context.page);
  await expectText(context, context.t('video:status.reconnecting'));
}

/** Requires `page.clock.install` before the app starts. */
async function exceedRecoveryTimeout(context: SceneContext) {
  await interruptCall(context);
  await context.page.clock.fastForward(RECOVERY_TIMEOUT_MS);
  await expectEnding(context, 'connectionLost');
}

function expectEnding(context: SceneContext, reason: EndReason) {
  return expectText(context, context.t(`video:ended.${reason}.title`));
}

const scenesWithoutConsult: Scene[] = [
  {
    name: 'before-opening',
    persona: 'patient',
    async navigate(context) {
      await openFromReminder(context, (await bookVideoConsult(context, 30)).id);
      await expectText(context, context.t('video:lobby.countdown'));
    },
  },
  {
    name: 'cancelled',
    persona: 'patient',
    async navigate(context) {
      const {id} = await bookVideoConsult(context);
      const api = await context.createApiClient('gp');
      await api.post(`/appointments/${id}/cancel`);
      await openFromReminder(context, id);
      await expectText(context, context.t('video:unavailable.cancelled.title'));
    },
  },
  {
    name: 'ended-appointment-changed',
    persona: 'patient',
    async navigate(context) {
      const {id} = await bookVideoConsult(context);
      await enterWaitingRoom(context);
      const api = await context.createApiClient('gp');
      await api.post(`/appointments/${id}/cancel`);
      await expectEnding(context, 'appointmentChanged');
    },
  },
];

const scenesWithConsult: Scene[] = [
  {name: 'waiting-room', persona: 'patient', navigate: enterWaitingRoom},
  {
    name: 'waiting-room-camera-off',
    persona: 'patient',
    async navigate(context) {
      const {page, t} = context;
      await enterWaitingRoom(context);
      await findButton(page, t('video:controls.cameraOff')).click();
      await expect(
        findButton(page, t('video:controls.cameraOn')),
      ).toBeVisible();
    },
  },
  {
    name: 'left-waiting-room',
    persona: 'patient',
    async navigate(context) {
      const {page, t} = context;
      await enterWaitingRoom(context);
      await findButton(page, t('video:controls.hangUp')).click();
      await expectText(context, t('video:ended.leftWaitingRoom.title'));
    },
  },
  {
    name: 'permission-denied',
    persona: 'patient',
    async navigate(context) {
      await joinWithCameraPermission(context, 'denied');
      await expectEnding(context, 'permissionDenied');
    },
  },
  {
    name: 'call',
    persona: 'patient',
    async navigate(context) {
      await findButton(await enterCallAsPatient(context), 'Mute').click();
      const name = context.practice.logins.gp.displayName;
      await expectText(
        context,
        context.t('video:indicators.peerMuted', {name}),
      );
    },
  },
  {
    name: 'reconnecting',
    persona: 'patient',
    async navigate(context) {
      await enterCallAsPatient(context);
      await interruptCall(context);
    },
  },
  {
    name: 'leave-dialog',
    persona: 'patient',
    async navigate(context) {
      await enterWaitingRoom(context);
      await context.page.keyboard.press('Alt+KeyB');
      await expectText(context, context.t('video:leave.title'));
    },
  },
  {
    name: 'ended-hung-up',
    persona: 'patient',
    async navigate(context) {
      await enterCallAsPatient(context);
      await findButton(
        context.page,
        context.t('video:controls.hangUp'),
      ).click();
      await expectEnding(context, 'hungUp');
    },
  },
  {
    name: 'ended-peer-left',
    persona: 'patient',
    async navigate(context) {
      await findButton(await enterCallAsPatient(context), 'Hang up').click();
      await expectEnding(context, 'peerLeft');
    },
  },
  {
    name: 'ended-connection-lost',
    persona: 'patient',
    arrange: ({page}) => page.clock.install(),
    async navigate(context) {
      await enterCallAsPatient(context);
      await exceedRecoveryTimeout(context);
    },
  },
  {
    name: 'ended-device-unavailable',
    persona: 'patient',
    async navigate(context) {
      await joinWithCameraPermission(context, 'unavailable');
      await expectEnding(context, 'deviceUnavailable');
    },
  },
  buildRefusalScene('ended-replaced', 'call_replaced', 'replaced'),
  buildRefusalScene('ended-occupied', 'call_occupied', 'occupied'),
  buildRefusalScene('ended-no-access', 'not_found', 'accessEnded'),
  {
    name: 'ended-room-closed',
    persona: 'patient',
    arrange: ({page}) => page.clock.install(),
    async navigate(context) {
      await enterWaitingRoom(context);
      await context.page.clock.fastForward('01:10:00');
      await expectEnding(context, 'roomClosed');
    },
  },
  {
    name: 'staff-waiting-list',
    persona: 'gp',
    async navigate(context) {
      const {page, t} = context;
      await addWaitingPatient(context);
      await page.getByRole('tab', {name: t('schedule:title')}).click();
      await expectText(context, t('video:waitingList.title'));
    },
  },
  {
    name: 'staff-appointment',
    persona: 'gp',
    async navigate(context) {
      const {page, t} = context;
      await addWaitingPatient(context);
      await openWaitingAppointment(page, t);
      await expect(
        findButton(page, t('appointments:video.start')),
      ).toBeVisible();
    },
  },
  {
    name: 'staff-waiting-room',
    persona: 'gp',
    async navigate(context) {
      const {page, t} = context;
      await addWaitingPatient(context);
      await joinAsClinician(page, t);
      await expect(findButton(page, t('video:start'))).toBeEnabled();
    },
  },
  {
    name: 'staff-summary',
    persona: 'gp',
    async navigate(context) {
      const {page, t} = context;
      await addWaitingPatient(context);
      await joinAsClinician(page, t);
      await findButton(page, t('video:summary')).click();
      await expectText(context, t('summary:allergies'));
    },
  },
  {name: 'staff-call', persona: 'gp', navigate: enterCallAsClinician},
  {
    name: 'staff-ended',
    persona: 'gp',
    async navigate(context) {
      const {page, t} = context;
      await enterCallAsClinician(context);
      await findButton(page, t('video:controls.hangUp')).click();
      await expectEnding(context, 'hungUp');
    },
  },
  {
    name: 'staff-ended-connection-lost',
    persona: 'gp',
    arrange: ({page}) => page.clock.install(),
    async navigate(context) {
      await enterCallAsClinician(context);
      await exceedRecoveryTimeout(context);
    },
  },
];

function addConsult(scene: Scene): Scene {
  return {
    ...scene,
    async arrange(context) {
      await scene.arrange?.(context);
      await recordMedia(context.page);
      await bookVideoConsult(context);
    },
  };
}

export const scenes: Scene[] = [
  ...scenesWithoutConsult,
  ...scenesWithConsult.map(addConsult),
].map(scene => ({...scene, hasHistory: false}));
