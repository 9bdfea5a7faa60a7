import type {PushToken} from '../types/adapters';
import type {HttpClient} from './httpClient';

export function registerPushToken(
  api: HttpClient,
  body: PushToken,
): Promise<void> {
  return api.put('/me/push-token', {body});
}

export function removePushToken(api: HttpClient): Promise<void> {
  return api.delete('/me/push-token');
}
