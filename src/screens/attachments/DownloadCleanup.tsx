import type {PropsWithChildren, ReactNode} from 'react';
import {useDownloadCleanup} from '../../hooks/attachments';

export function DownloadCleanup({children}: PropsWithChildren): ReactNode {
  useDownloadCleanup();
  return children;
}
