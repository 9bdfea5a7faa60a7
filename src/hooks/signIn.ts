import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {type LoginInput, requestTokens} from '../api/account';
import {
  type ActivationInput,
  checkActivation,
  completeActivation,
  type PendingAccount,
} from '../api/activation';
import {hasErrorCode} from '../api/ApiError';
import {type PasswordCredentials, startEnrolment} from '../api/security';
import type {SecondFactorChallenge} from '../types/routes/auth';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useAuth} from './useAuth';

/** Null means that the session has started. */
type SignInResult = SecondFactorChallenge | null;

function useStartSession(): (input: LoginInput) => Promise<void> {
  const api = useApi();
  const {device} = useAdapters();
  const {signIn} = useAuth();
  return async input =>
    signIn(await requestTokens(api, {...input, deviceName: device.name}));
}

function useSubmitPassword(): (
  credentials: PasswordCredentials,
) => Promise<SignInResult> {
  const api = useApi();
  const startSession = useStartSession();
  return async credentials => {
    try {
      await startSession(credentials);
      return null;
    } catch (error) {
      if (hasErrorCode(error, 'second_factor_required')) {
        return credentials;
      }
      if (hasErrorCode(error, 'second_factor_enrolment_required')) {
        return {
          ...credentials,
          enrolment: await startEnrolment(api, credentials),
        };
      }
      throw error;
    }
  };
}

export function useSignIn(): UseMutationResult<
  SignInResult,
  Error,
  PasswordCredentials
> {
  return useMutation({mutationFn: useSubmitPassword()});
}

export function useSubmitSecondFactor({
  username,
  password,
}: PasswordCredentials): UseMutationResult<void, Error, string> {
  const startSession = useStartSession();
  return useMutation({
    mutationFn: totpCode => startSession({username, password, totpCode}),
  });
}

export function useCheckActivation(): UseMutationResult<
  PendingAccount,
  Error,
  ActivationInput
> {
  const api = useApi();
  return useMutation({mutationFn: input => checkActivation(api, input)});
}

/** Sets the password, then signs in with it. */
export function useCompleteActivation(
  activation: ActivationInput,
  username: string,
): UseMutationResult<SignInResult, Error, string> {
  const api = useApi();
  const submitPassword = useSubmitPassword();
  return useMutation({
    mutationFn: async password => {
      try {
        await completeActivation(api, {...activation, password});
      } catch (error) {
        if (!hasErrorCode(error, 'activation_code_invalid')) {
          throw error;
        }
        // An earlier attempt whose response was lost may have consumed the code.
        return submitPassword({username, password}).catch(signInError => {
          throw hasErrorCode(signInError, 'invalid_credentials')
            ? error
            : signInError;
        });
      }
      return submitPassword({username, password});
    },
  });
}
