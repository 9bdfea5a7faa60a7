import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SignedInDevice} from '../../api/security';
import {
  ConfirmDialog,
  ListScreen,
  Notice,
  showConfirmationToast,
} from '../../components';
import {useDevices, useSignOutDevice} from '../../hooks/security';
import {getFailureMessage} from '../../i18n';
import type {ScreenProps} from '../../types/routes';
import {DeviceCard} from './DeviceCard';

export function DevicesScreen({
  navigation,
}: ScreenProps<'Devices'>): ReactElement {
  const {t} = useTranslation('auth');
  const {query, items} = useDevices();
  const signOut = useSignOutDevice();
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice | null>(
    null,
  );

  function getName(device: SignedInDevice): string {
    return device.deviceName || t('devices.unnamed');
  }

  function closeDialog(): void {
    setSelectedDevice(null);
    signOut.reset();
  }

  function confirmSignOut(device: SignedInDevice): void {
    signOut.mutate(device.id, {
      onSuccess: () => {
        closeDialog();
        showConfirmationToast(t('devices.signedOut', {name: getName(device)}));
      },
    });
  }

  return (
    <>
      <ListScreen
        title={t('devices.title')}
        onBack={navigation.goBack}
        query={query}
        items={items}
        getKey={device => device.id}
        note={
          <Notice
            icon="shield-check-outline"
            message={t('devices.intro')}
            action={{
              label: t('changePassword.title'),
              onPress: () => navigation.navigate('ChangePassword'),
            }}
          />
        }
        renderItem={device => (
          <DeviceCard
            device={device}
            name={getName(device)}
            onSignOut={() => setSelectedDevice(device)}
          />
        )}
        // The list always holds the current device.
        empty={null}
      />
      {selectedDevice && (
        <ConfirmDialog
          isVisible
          icon="logout"
          title={t('devices.confirmTitle', {name: getName(selectedDevice)})}
          message={t('devices.confirmMessage')}
          confirmLabel={t('devices.confirm')}
          isDestructive
          isLoading={signOut.isPending}
          error={signOut.error ? getFailureMessage(signOut.error) : undefined}
          onConfirm={() => confirmSignOut(selectedDevice)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
