import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';
import {App} from '../../App';
import {createPreviewAdapters} from '../standIns';
import {registerBackShortcut} from '../standIns/backButton';
import {signInWithPendingLogin} from './automaticSignIn';
import {setFontScale} from './textScale/setFontScale';

// Vite proxies the API, so the server shares the page's origin.
const serverUrl = location.origin;

// react-native-web lacks this method, which moves a phone's screen reader focus.
AccessibilityInfo.sendAccessibilityEvent = () => {};

registerBackShortcut();
setFontScale(
  Number(new URLSearchParams(location.search).get('fontScale') ?? 1),
);
createRoot(document.getElementById('root')!).render(
  <App adapters={createPreviewAdapters(serverUrl)} serverUrl={serverUrl} />,
);
void signInWithPendingLogin();
