import {useIsFocused} from '@react-navigation/native';
import {useServices} from '../context/ServicesProvider';
import {useStore} from '../context/useStore';
import {useLockStatus} from './useLockStatus';

/** Whether the user can see this screen: it is focused, in the foreground and not behind the lock. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useStore(useServices().isForeground);
  return useLockStatus() === 'unlocked' && isFocused && isForeground;
}
