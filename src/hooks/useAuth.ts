import {useServices} from '../context/ServicesProvider';
import {useStore} from '../context/useStore';
import type {AuthSession, AuthState} from '../services/AuthSession';

type Auth = Pick<AuthSession, 'signIn' | 'signOut' | 'restore'> & {
  state: AuthState;
};

export function useAuth(): Auth {
  const {auth} = useServices();
  const {signIn, signOut, restore} = auth;
  return {state: useStore(auth.state), signIn, signOut, restore};
}
