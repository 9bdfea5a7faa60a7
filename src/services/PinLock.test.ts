import {createMemoryStorage} from '../../test/fakeAdapters';
import {PinLock} from './PinLock';

const PIN = '24680';
const WRONG_PIN = '11112';
const onAttemptsExhausted = jest.fn();

async function createUnlockedLock() {
  const keychain = createMemoryStorage();
  const pinLock = new PinLock(keychain, onAttemptsExhausted);
  await pinLock.setPin(PIN);
  return {keychain, pinLock};
}

async function failAttempts(pinLock: PinLock, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await pinLock.verifyPin(WRONG_PIN);
  }
}

afterEach(() => jest.useRealTimers());

it.each(['1234', '123456', '00000', '12a45', '١٢٣٤٥', ''])(
  'rejects %j as a new PIN',
  async pin => {
    const pinLock = new PinLock(createMemoryStorage(), onAttemptsExhausted);
    await expect(pinLock.setPin(pin)).rejects.toThrow('must be 5 digits');
  },
);

it('stores a different hash for the same PIN on each device', async () => {
  const devices = [await createUnlockedLock(), await createUnlockedLock()];
  const [first, second] = devices.map(({keychain}) =>
    JSON.parse(keychain.items.get('pin')!),
  );
  expect(first.pinHash).not.toBe(second.pinHash);
});

it('resets the attempt count on the correct PIN', async () => {
  const {pinLock} = await createUnlockedLock();
  await failAttempts(pinLock, 4);
  expect(await pinLock.verifyPin(PIN)).toEqual({isCorrect: true});
  expect(await pinLock.verifyPin(WRONG_PIN)).toEqual({
    isCorrect: false,
    remainingAttemptCount: 4,
  });
});

it('counts each of several concurrent attempts', async () => {
  const {pinLock} = await createUnlockedLock();
  const pins = [...Array(5).fill(WRONG_PIN), PIN];
  const results = await Promise.all(pins.map(pin => pinLock.verifyPin(pin)));
  expect(results.at(-1)).toEqual({isCorrect: false, remainingAttemptCount: 0});
  expect(onAttemptsExhausted).toHaveBeenCalled();
});

it('stays locked when the attempt cannot be stored', async () => {
  const {keychain, pinLock} = await createUnlockedLock();
  await pinLock.restore();
  keychain.setItem = () => Promise.reject(new Error('Keychain is unavailable'));
  await expect(pinLock.verifyPin(PIN)).rejects.toThrow('unavailable');
  expect(pinLock.status.getState()).toBe('locked');
});

it.each([
  ['10:01:59', 'unlocked'],
  ['10:02:00', 'locked'],
  ['09:59:00', 'locked'],
])(
  'resumed at %s after background at 10:00:00, is %s',
  async (time, expectedStatus) => {
    const {pinLock} = await createUnlockedLock();
    jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+01:00')});
    pinLock.handleBackground();
    jest.setSystemTime(new Date(`2027-01-11T${time}+01:00`));
    pinLock.handleForeground();
    expect(pinLock.status.getState()).toBe(expectedStatus);
  },
);
