import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../../components';
import {useStaffRecord} from '../../../hooks/staffRecord';
import type {ScreenProps} from '../../../types/routes';
import {EntryPane} from './EntryPane';
import {usePatientSubtitle} from './usePatientSubtitle';

export function EntryScreen({
  navigation,
  route,
}: ScreenProps<'RecordEntry'>): ReactElement {
  const {t} = useTranslation('record');
  const {patientId, entryId} = route.params;
  const record = useStaffRecord(patientId).data;
  const subtitle = usePatientSubtitle(record);
  const kind = record?.entries.find(({id}) => id === entryId)?.kind;
  return (
    <ScreenFrame
      title={kind ? t(`sections.${kind}.name`) : t('title')}
      subtitle={subtitle}
      onBack={navigation.goBack}>
      <EntryPane
        key={entryId}
        patientId={patientId}
        entryId={entryId}
        onClose={navigation.goBack}
      />
    </ScreenFrame>
  );
}
