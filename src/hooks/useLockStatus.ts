import {useServices} from '../context/ServicesProvider';
import {useStore} from '../context/useStore';
import type {LockStatus} from '../services/PinLock';

export function useLockStatus(): LockStatus {
  return useStore(useServices().pinLock.status);
}
