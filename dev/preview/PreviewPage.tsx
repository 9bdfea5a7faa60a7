import {type ReactElement, useState} from 'react';
import {ActivationPanel} from './ActivationPanel';
import {type DemoLogin, PENDING_LOGIN_KEY} from './demoLogin';
import {LoginPicker} from './LoginPicker';
import markUrl from './mark.svg';
import {SegmentedControl} from './SegmentedControl';

const DEVICES = [
  {value: 'small', label: 'Small'},
  {value: 'phone', label: 'Phone'},
  {value: 'tablet', label: 'Tablet'},
];
const FONT_SCALES = [
  {value: '1', label: '100%'},
  {value: '1.5', label: '150%'},
  {value: '2', label: '200%'},
];

export function PreviewPage(): ReactElement {
  const [device, setDevice] = useState('phone');
  const [fontScale, setFontScale] = useState('1');
  const [selectedLogin, setSelectedLogin] = useState<DemoLogin | null>(null);
  const [installationCount, setInstallationCount] = useState(0);

  /** The stand-ins keep their data in sessionStorage, so clearing it equals a new installation. */
  function reinstallApp(login: DemoLogin | null): void {
    sessionStorage.clear();
    if (login) {
      sessionStorage.setItem(PENDING_LOGIN_KEY, JSON.stringify(login));
    }
    setSelectedLogin(login);
    setInstallationCount(installationCount + 1);
  }

  return (
    <div className="page">
      <aside className="sidebar">
        <header className="brand">
          <img src={markUrl} alt="" width={44} height={44} />
          <div>
            <h1>Nabij</h1>
            <p>Your GP, close by</p>
          </div>
        </header>
        <LoginPicker selectedLogin={selectedLogin} onSelect={reinstallApp} />
        <ActivationPanel onIssue={() => reinstallApp(null)} />
      </aside>
      <main className="stage">
        <div className="toolbar">
          <SegmentedControl
            label="Device"
            options={DEVICES}
            value={device}
            onChange={setDevice}
          />
          <SegmentedControl
            label="Text size"
            options={FONT_SCALES}
            value={fontScale}
            onChange={setFontScale}
          />
        </div>
        <iframe
          key={installationCount}
          className={`device device-${device}`}
          title="Nabij app"
          src={`./app.html?fontScale=${fontScale}`}
        />
      </main>
    </div>
  );
}
