import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components';

/** The frame of every state of the video screen in which the camera is off. */
export function CallPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('video');
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
