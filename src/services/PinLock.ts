import {equalBytes} from '@noble/ciphers/utils.js';
import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';
import type {SecureStorageAdapter} from '../types/adapters';
import {isValidPin, PIN_LENGTH} from '../utils/pin';
import {Store} from '../utils/Store';
import {TaskQueue} from '../utils/TaskQueue';

const MAX_PIN_ATTEMPT_COUNT = 5;
export const BACKGROUND_LOCK_TIMEOUT_MS = 2 * 60_000;
const KEYCHAIN_KEY = 'pin';
const SALT_LENGTH_BYTES = 16;
/** About 200 ms on Hermes. The keychain and the attempt limit protect the PIN, not this cost. */
const PBKDF2_ITERATION_COUNT = 5_000;

export type LockStatus = 'setupRequired' | 'locked' | 'unlocked';

type PinVerification =
  {isCorrect: true} | {isCorrect: false; remainingAttemptCount: number};

interface PinRecord {
  pinHash: string;
  salt: string;
  iterationCount: number;
  failedAttempts: number;
}

function hashPin(
  pin: string,
  salt: string,
  iterationCount: number,
): Promise<Uint8Array> {
  return pbkdf2Async(sha256, pin, hexToBytes(salt), {c: iterationCount});
}

export class PinLock {
  readonly status = new Store<LockStatus>('setupRequired');
  private readonly queue = new TaskQueue();
  private lastBackgroundAt: number | null = null;

  constructor(
    private readonly keychain: SecureStorageAdapter,
    private readonly onAttemptsExhausted: () => Promise<void>,
  ) {}

  /** Locks when a PIN with attempts left is stored, and resolves to whether one is. */
  restore(): Promise<boolean> {
    return this.queue.run(async () => {
      const hasPin = (await this.readUsableRecord()) !== null;
      this.status.setState(hasPin ? 'locked' : 'setupRequired');
      return hasPin;
    });
  }

  /** Stores a first or a changed PIN, and unlocks. */
  setPin(pin: string): Promise<void> {
    return this.queue.run(async () => {
      if (!isValidPin(pin)) {
        throw new Error(
          `pin must be ${PIN_LENGTH} digits that are not all the same`,
        );
      }
      const salt = bytesToHex(randomBytes(SALT_LENGTH_BYTES));
      const iterationCount = PBKDF2_ITERATION_COUNT;
      const pinHash = bytesToHex(await hashPin(pin, salt, iterationCount));
      await this.writeRecord({
        pinHash,
        salt,
        iterationCount,
        failedAttempts: 0,
      });
      this.status.setState('unlocked');
    });
  }

  /** Unlocks on the correct PIN. Every call counts towards MAX_PIN_ATTEMPT_COUNT. */
  async verifyPin(pin: string): Promise<PinVerification> {
    const result = await this.queue.run(() => this.runAttempt(pin));
    if (!result.isCorrect && result.remainingAttemptCount === 0) {
      await this.onAttemptsExhausted();
    }
    return result;
  }

  clear(): Promise<void> {
    return this.queue.run(async () => {
      this.status.setState('setupRequired');
      await this.keychain.removeItem(KEYCHAIN_KEY);
    });
  }

  handleBackground(): void {
    this.lastBackgroundAt ??= Date.now();
  }

  handleForeground(): void {
    if (this.lastBackgroundAt === null) {
      return;
    }
    const elapsedMs = Date.now() - this.lastBackgroundAt;
    this.lastBackgroundAt = null;
    // A negative duration means that the clock was set back, so the real duration is unknown.
    const isTimedOut = elapsedMs < 0 || elapsedMs >= BACKGROUND_LOCK_TIMEOUT_MS;
    if (isTimedOut && this.status.getState() === 'unlocked') {
      this.status.setState('locked');
    }
  }

  private async runAttempt(pin: string): Promise<PinVerification> {
    const record = await this.readUsableRecord();
    if (!record) {
      return {isCorrect: false, remainingAttemptCount: 0};
    }
    // Count the attempt before the comparison, so that killing the app cannot undo a failure.
    const failedAttempts = record.failedAttempts + 1;
    await this.writeRecord({...record, failedAttempts});
    const hash = await hashPin(pin, record.salt, record.iterationCount);
    if (!equalBytes(hash, hexToBytes(record.pinHash))) {
      const remainingAttemptCount = MAX_PIN_ATTEMPT_COUNT - failedAttempts;
      return {isCorrect: false, remainingAttemptCount};
    }
    await this.writeRecord({...record, failedAttempts: 0});
    this.status.setState('unlocked');
    return {isCorrect: true};
  }

  private async readUsableRecord(): Promise<PinRecord | null> {
    const json = await this.keychain.getItem(KEYCHAIN_KEY);
    const record: PinRecord | null = json === null ? null : JSON.parse(json);
    return record && record.failedAttempts < MAX_PIN_ATTEMPT_COUNT
      ? record
      : null;
  }

  private writeRecord(record: PinRecord): Promise<void> {
    return this.keychain.setItem(KEYCHAIN_KEY, JSON.stringify(record));
  }
}
