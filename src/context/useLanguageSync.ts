import {useEffect} from 'react';
import {useLanguage} from '../i18n';
import {useServices} from './ServicesProvider';
import {useStore} from './useStore';

/**
 * Tells the server the language for notifications. It does not react to changes of the account,
 * or two devices with different languages would overwrite each other without end.
 */
export function useLanguageSync(): void {
  const {auth, socket} = useServices();
  const language = useLanguage();
  const isConnected = useStore(socket.isConnected);

  useEffect(() => {
    const state = auth.state.getState();
    if (
      isConnected &&
      state.status === 'signedIn' &&
      state.account.user.language !== language
    ) {
      // The next connection repeats a failed update.
      auth.updateAccount({language}).catch(() => undefined);
    }
  }, [auth, isConnected, language]);
}
