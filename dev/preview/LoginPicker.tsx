import {Fragment, type ReactElement} from 'react';
import logins from '../logins.json';
import {DEMO_PIN, type DemoLogin} from './demoLogin';

const ROLE_LABELS: Record<string, string> = {
  patient: 'Patient',
  assistant: 'Assistant',
  gp: 'GP',
  admin: 'Admin',
};
const PRACTICE_CODES = [...new Set(logins.map(login => login.practiceCode))];

interface LoginPickerProps {
  selectedLogin: DemoLogin | null;
  onSelect: (login: DemoLogin) => void;
}

export function LoginPicker({
  selectedLogin,
  onSelect,
}: LoginPickerProps): ReactElement {
  return (
    <section className="logins">
      <h2>Sign in as</h2>
      <p>
        The PIN is <code>{DEMO_PIN}</code>. Each browser tab is its own device,
        so open a second tab to answer as the practice.
      </p>
      {PRACTICE_CODES.map(practiceCode => (
        <Fragment key={practiceCode}>
          <h3>Practice {practiceCode}</h3>
          {logins
            .filter(login => login.practiceCode === practiceCode)
            .map(login => (
              <button
                key={login.username}
                className="login"
                aria-pressed={login === selectedLogin}
                onClick={() => onSelect(login)}>
                <span>
                  <strong>{login.displayName}</strong>
                  <small>
                    {login.username} · {login.password}
                  </small>
                </span>
                <span className={`role role-${login.role}`}>
                  {ROLE_LABELS[login.role]}
                </span>
              </button>
            ))}
        </Fragment>
      ))}
    </section>
  );
}
