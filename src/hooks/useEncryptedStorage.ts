import {useMemo} from 'react';
import {useServices} from '../context/ServicesProvider';
import type {ScopedStorage, StorageKind} from '../services/EncryptedStorage';
import {useAccount} from './useAccount';

/** The signed-in user's storage. With `patientId`, it is cleared when access to that patient ends. */
export function useEncryptedStorage(
  kind: StorageKind,
  patientId?: string,
): ScopedStorage {
  const {encryptedStorage} = useServices();
  const userId = useAccount().user.id;
  return useMemo(
    () => encryptedStorage.openScope({userId, kind, patientId}),
    [encryptedStorage, userId, kind, patientId],
  );
}
