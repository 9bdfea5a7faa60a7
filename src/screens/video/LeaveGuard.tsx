import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components';

/** Asks before hardware back or a notification removes the screen, which would end the call. */
export function LeaveGuard(): ReactElement {
  const {t} = useTranslation('video', {keyPrefix: 'leave'});
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(true, ({data}) => setPendingAction(data.action));
  return (
    <ConfirmDialog
      isVisible={pendingAction !== undefined}
      icon="phone-hangup"
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction!)}
      onCancel={() => setPendingAction(undefined)}
    />
  );
}
