import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {ReviewPane} from './ReviewPane';

export function RepeatReviewScreen({
  navigation,
  route,
}: ScreenProps<'RepeatReview'>): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {requestId} = route.params;
  return (
    <ScreenFrame title={t('review.title')} onBack={navigation.goBack}>
      <ReviewPane key={requestId} requestId={requestId} />
    </ScreenFrame>
  );
}
