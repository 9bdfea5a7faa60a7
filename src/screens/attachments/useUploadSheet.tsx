import {type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';
import type {DraftTarget} from '../../services/Drafts';
import {UploadSheet} from './UploadSheet';

export function useUploadSheet(target: DraftTarget): {
  openUploadSheet: () => void;
  uploadSheet: ReactNode;
} {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openUploadSheet() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    uploadSheet: isOpen && (
      <UploadSheet target={target} onClose={() => setIsOpen(false)} />
    ),
  };
}
