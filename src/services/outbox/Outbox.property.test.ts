import fc from 'fast-check';
import {
  buildApiError,
  buildStoredFile,
  createOutboxHarness,
} from '../../../test/outboxHarness';

const THREAD_IDS = ['thread-1', 'thread-2'];

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('enqueue'),
      threadId: fc.constantFrom(...THREAD_IDS),
      fileCount: fc.nat(2),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'answer',
        'loseRequest',
        'loseResponse',
        'delayRequest',
      ),
      index: fc.nat(3),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('disconnect', 'connect', 'restart', 'wait'),
    }),
  },
);

/** A server with the real one's rules, whose requests stay pending until a step settles them. */
function attachServer(harness) {
  const threads = new Map();
  const usedAttachmentIds = new Set();
  const uploadedKeys = [];
  const pendingRequests = [];
  const defer = handle => input =>
    new Promise((resolve, reject) =>
      pendingRequests.push({process: () => handle(input), resolve, reject}),
    );

  harness.uploadAttachment.mockImplementation(
    defer(({file}) => ({id: String(uploadedKeys.push(file.key) - 1)})),
  );
  harness.sendMessage.mockImplementation(
    defer(({threadId, clientId, body, attachmentIds, newThread}) => {
      expect(threads.has(threadId) || Boolean(newThread)).toBe(true);
      const messages = threads.get(threadId) ?? [];
      if (!messages.some(message => message.clientId === clientId)) {
        attachmentIds.forEach(id => {
          expect(usedAttachmentIds).not.toContain(id);
          usedAttachmentIds.add(id);
        });
        const fileKeys = attachmentIds.map(id => uploadedKeys[id]);
        threads.set(threadId, [...messages, {clientId, body, fileKeys}]);
      }
      return {};
    }),
  );
  return {threads, pendingRequests};
}

function settleRequest(pendingRequests, {type, index}) {
  const [request] = pendingRequests.splice(index % pendingRequests.length, 1);
  if (type === 'answer') {
    request.resolve(request.process());
    return;
  }
  request.reject(buildApiError('timeout'));
  if (type === 'loseResponse') {
    request.process();
  } else if (type === 'delayRequest') {
    pendingRequests.push(request);
  }
}

async function runSteps(steps) {
  const harness = createOutboxHarness();
  const {threads, pendingRequests} = attachServer(harness);
  const expected = new Map();
  await harness.launch();

  for (const [stepIndex, step] of steps.entries()) {
    if (step.type === 'enqueue') {
      const {threadId, fileCount} = step;
      const earlier = expected.get(threadId) ?? [];
      const fileKeys = Array.from(
        {length: fileCount},
        (_, index) => `${stepIndex}-${index}`,
      );
      const body = `Message ${stepIndex}`;
      expected.set(threadId, [...earlier, {body, fileKeys}]);
      harness.enqueue(body, {
        threadId,
        files: fileKeys.map(buildStoredFile),
        newThread: earlier.length ? undefined : {patientId: 'patient-anna'},
      });
    } else if (step.type === 'restart') {
      await harness.launch();
    } else if (step.type === 'connect' || step.type === 'disconnect') {
      harness.isConnected.setState(step.type === 'connect');
    } else if (step.type !== 'wait' && pendingRequests.length > 0) {
      settleRequest(pendingRequests, step);
    }
    await jest.advanceTimersByTimeAsync(step.type === 'wait' ? 30_000 : 0);
  }

  harness.isConnected.setState(false);
  harness.isConnected.setState(true);
  await jest.advanceTimersByTimeAsync(0);
  while (pendingRequests.length > 0) {
    settleRequest(pendingRequests, {type: 'answer', index: 0});
    await jest.advanceTimersByTimeAsync(0);
  }
  await harness.launch();
  return {harness, threads, expected};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers each message once and in order through disconnects, lost acknowledgements and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
      async steps => {
        const {harness, threads, expected} = await runSteps(steps);

        THREAD_IDS.forEach(threadId =>
          expect(threads.get(threadId) ?? []).toMatchObject(
            expected.get(threadId) ?? [],
          ),
        );
        expect(harness.getEntries()).toEqual([]);
        expect(
          harness.removeFile.mock.calls.map(([{key}]) => key).sort(),
        ).toEqual(
          [...expected.values()]
            .flat()
            .flatMap(({fileKeys}) => fileKeys)
            .sort(),
        );
      },
    ),
  );
}, 120_000);
