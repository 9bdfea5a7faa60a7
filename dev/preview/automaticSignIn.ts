import {type Credentials, DEMO_PIN, PENDING_LOGIN_KEY} from './demoLogin';

const POLL_INTERVAL_MS = 20;

/** Has no timeout: a login with a second factor waits here until the developer has entered it. */
async function waitUntil<Result>(
  getResult: () => Result,
): Promise<NonNullable<Result>> {
  await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  return getResult() || waitUntil(getResult);
}

function waitForElement(selector: string): Promise<HTMLElement> {
  return waitUntil(() => document.querySelector<HTMLElement>(selector));
}

async function fillField(
  autocomplete: string,
  value: string,
): Promise<HTMLElement> {
  const field = await waitForElement(`input[autocomplete="${autocomplete}"]`);
  // React ignores an input event when the value was assigned through the element's own setter.
  Reflect.set(HTMLInputElement.prototype, 'value', value, field);
  field.dispatchEvent(new Event('input', {bubbles: true}));
  return field;
}

function waitForKey(digit: string): Promise<HTMLElement> {
  return waitForElement(`[role="button"][aria-label="${digit}"]`);
}

function getHeadingsText(): string {
  return Array.from(
    document.querySelectorAll('[role="heading"]'),
    heading => heading.textContent,
  ).join();
}

/** Resolves when the app has moved on to the next step. */
async function enterPin(): Promise<void> {
  await waitForKey('0');
  const headingsText = getHeadingsText();
  for (const digit of DEMO_PIN) {
    (await waitForKey(digit)).click();
  }
  await waitUntil(() => getHeadingsText() !== headingsText);
}

/** Completes the app's own sign-in and PIN set-up screens, so the app needs no test login. */
export async function signInWithPendingLogin(): Promise<void> {
  const pendingLogin = sessionStorage.getItem(PENDING_LOGIN_KEY);
  if (!pendingLogin) {
    return;
  }
  sessionStorage.removeItem(PENDING_LOGIN_KEY);
  const {username, password}: Credentials = JSON.parse(pendingLogin);
  await fillField('username', username);
  const passwordField = await fillField('current-password', password);
  passwordField.dispatchEvent(
    new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
  );
  await enterPin();
  await enterPin();
}
