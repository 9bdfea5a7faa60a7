import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IssuedCode} from '../../api/activation';
import {BottomSheet, Button} from '../../components';
import {IssuedCodeCard} from './IssuedCodeCard';

interface IssuedCodeSheetProps {
  /** The sheet is hidden without one. */
  issuedCode: IssuedCode | null | undefined;
  isStaff?: boolean;
  onClose: () => void;
  /** Further actions, shown above Done. */
  children?: ReactNode;
}

export function IssuedCodeSheet({
  issuedCode,
  isStaff,
  onClose,
  children,
}: IssuedCodeSheetProps): ReactElement | null {
  const {t} = useTranslation(['auth', 'common']);
  if (!issuedCode) {
    return null;
  }
  return (
    <BottomSheet
      isVisible
      title={t('issuedCode.title')}
      onClose={onClose}
      footer={
        <>
          {children}
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }>
      <IssuedCodeCard issuedCode={issuedCode} isStaff={isStaff} />
    </BottomSheet>
  );
}
