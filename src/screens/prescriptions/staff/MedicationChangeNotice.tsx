import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RepeatReviewItem} from '../../../api/repeats';
import {Notice} from '../../../components';
import {formatMedicationName} from '../../../utils/formatMedicationName';

interface MedicationChangeNoticeProps {
  item: RepeatReviewItem;
  hasTitle?: boolean;
}

export function MedicationChangeNotice({
  item,
  hasTitle,
}: MedicationChangeNoticeProps): ReactElement | null {
  const {t} = useTranslation('prescriptions');
  if (!item.medicationChange) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={
        hasTitle
          ? t('review.requestedAs', {
              name: formatMedicationName(item.name),
              dose: item.dose,
            })
          : undefined
      }
      message={t(`review.changes.${item.medicationChange}`, {
        name: formatMedicationName(item.currentName),
        dose: item.currentDose,
      })}
    />
  );
}
