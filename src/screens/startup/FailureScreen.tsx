import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, OverlayHost, ScrollScreen} from '../../components';
import {EmergencyCallLayout} from '../emergency/EmergencyCallLayout';

export function FailureScreen({
  onRetry,
}: {
  onRetry: () => unknown;
}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <OverlayHost>
      <EmergencyCallLayout>
        <ScrollScreen background="brand" isCentered>
          <EmptyState
            icon="alert-circle-outline"
            title={t('failure.title')}
            message={t('failure.message')}
            action={{label: t('common:actions.retry'), onPress: onRetry}}
          />
        </ScrollScreen>
      </EmergencyCallLayout>
    </OverlayHost>
  );
}
