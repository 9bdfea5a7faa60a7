import {useMemo} from 'react';
import {createFileTransfer, type FileTransfer} from '../api/fileTransfer';
import {useServices} from '../context/ServicesProvider';

export function useFileTransfer(): FileTransfer {
  const {api, adapters} = useServices();
  return useMemo(
    () => createFileTransfer(api, adapters.files),
    [api, adapters],
  );
}
