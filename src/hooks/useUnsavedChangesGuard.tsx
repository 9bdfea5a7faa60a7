import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components';

interface UnsavedChangesGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeave: () => void;
}

type DialogTexts = Record<
  'title' | 'message' | 'confirmLabel' | 'cancelLabel',
  string
>;

/** Asks before the screen is left by the back button, hardware back or a swipe. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  dialogTexts?: DialogTexts,
): UnsavedChangesGuard {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    discardDialog: (
      <ConfirmDialog
        isVisible={pendingAction !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        {...dialogTexts}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setPendingAction(null)}
      />
    ),
  };
}
