import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, Notice, SwitchRow} from '../../components';
import {useAccount, useUpdateAccount} from '../../hooks/useAccount';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';

export function NotificationGroup(): ReactElement {
  const {t} = useTranslation('settings');
  const {user} = useAccount();
  const {mutate, isPending, variables} = useUpdateAccount();
  const {isDenied, requestPermission} = useNotificationPermission();
  const pendingValue = isPending ? variables.notificationsEnabled : undefined;
  const isEnabled = pendingValue ?? user.notificationsEnabled;
  return (
    <>
      <MenuGroup>
        <SwitchRow
          icon="bell-outline"
          label={t('notifications.label')}
          description={t('notifications.description')}
          value={isEnabled}
          onChange={notificationsEnabled => mutate({notificationsEnabled})}
        />
      </MenuGroup>
      {isEnabled && isDenied && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('notifications.blocked')}
          action={{label: t('notifications.allow'), onPress: requestPermission}}
        />
      )}
    </>
  );
}
