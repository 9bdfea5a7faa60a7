import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../../components';
import {useRepeatReview} from '../../../hooks/repeatQueue';
import type {ScreenProps} from '../../../types/routes';
import {ReviewPane} from './ReviewPane';

export function RepeatReviewScreen({
  navigation,
  route,
}: ScreenProps<'RepeatReview'>): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {requestId, stage} = route.params;
  const review = useRepeatReview(requestId).data;
  return (
    <ScreenFrame
      title={t('review.title')}
      subtitle={review?.patientName}
      onBack={navigation.goBack}>
      <ReviewPane
        key={requestId}
        requestId={requestId}
        stage={stage}
        onOpen={id =>
          id ? navigation.setParams({requestId: id}) : navigation.goBack()
        }
      />
    </ScreenFrame>
  );
}
