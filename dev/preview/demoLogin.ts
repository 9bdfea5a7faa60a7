export interface Credentials {
  username: string;
  password: string;
}

export interface DemoLogin extends Credentials {
  role: string;
  displayName: string;
  practiceCode: string;
}

/** The PIN that automatic sign-in chooses. */
export const DEMO_PIN = '13579';

/** The sessionStorage key of the JSON `Credentials` that the app page signs in with when it loads. */
export const PENDING_LOGIN_KEY = 'preview.pendingLogin';
