import {type ReactNode, useState} from 'react';
import type {DraftTarget} from '../../services/Drafts';
import {UploadSheet} from './UploadSheet';

export function useUploadSheet(target: DraftTarget): {
  openUploadSheet: () => void;
  uploadSheet: ReactNode;
} {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openUploadSheet: () => setIsOpen(true),
    uploadSheet: isOpen && (
      <UploadSheet target={target} onClose={() => setIsOpen(false)} />
    ),
  };
}
