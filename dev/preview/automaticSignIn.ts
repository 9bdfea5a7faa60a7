import {type Credentials, DEMO_PIN, PENDING_LOGIN_KEY} from './demoLogin';

const POLL_INTERVAL_MS = 20;

function waitForTick(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** Has no timeout: a login with a second factor waits here until the developer has entered it. */
async function waitForElement(selector: string): Promise<HTMLElement> {
  await waitForTick();
  return (
    document.querySelector<HTMLElement>(selector) ?? waitForElement(selector)
  );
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
  await waitForTick();
  passwordField.dispatchEvent(
    new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
  );
  for (const digit of DEMO_PIN.repeat(2)) {
    const key = await waitForElement(
      `[role="button"][aria-label="${digit}"]:not([aria-disabled="true"])`,
    );
    key.click();
  }
}
