import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RepeatItem, RepeatRequest} from '../../../api/repeats';
import {
  AppText,
  Button,
  Card,
  CommentBox,
  Divider,
  Notice,
  TitleRow,
} from '../../../components';
import {useActivePatient} from '../../../hooks/useActivePatient';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {formatMedicationName} from '../../../utils/formatMedicationName';
import {RepeatStatusPill} from '../RepeatStatusPill';
import {RejectionActions} from './RejectionActions';
import {RequestProgress} from './RequestProgress';

function RequestItem({item}: {item: RepeatItem}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {formatDayMonth} = useDateFormatter();
  const {name, dose, requestedName, requestedDose, isAwaitingCollection} = item;
  return (
    <View accessible style={styles.item}>
      <TitleRow title={formatMedicationName(name)} subtitle={dose}>
        <RepeatStatusPill status={item.status} />
      </TitleRow>
      {(name !== requestedName || dose !== requestedDose) && (
        <AppText variant="small" color="warningText">
          {t('requests.changedFrom', {
            name: requestedName,
            dose: requestedDose,
          })}
        </AppText>
      )}
      {item.readyAt && (
        <AppText
          variant="small"
          color={isAwaitingCollection ? 'successText' : 'secondaryText'}>
          {t(
            isAwaitingCollection
              ? 'requests.readySince'
              : 'requests.preparedOn',
            {date: formatDayMonth(item.readyAt)},
          )}
        </AppText>
      )}
      {item.status === 'rejected' && item.decidedByName && (
        <CommentBox
          author={t('requests.reasonFrom', {name: item.decidedByName})}
          text={item.reason}
        />
      )}
    </View>
  );
}

interface RequestCardProps {
  request: RepeatRequest;
  isLatest: boolean;
  onWithdraw: () => void;
}

export function RequestCard({
  request,
  isLatest,
  onWithdraw,
}: RequestCardProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {formatDayMonth} = useDateFormatter();
  const {pharmacyName} = useActivePatient();
  const {status} = request;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('requestedOn', {date: formatDayMonth(request.createdAt)})}
      </AppText>
      <RequestProgress status={status} />
      {(status === 'submitted' || status === 'approved') && (
        <AppText variant="small" color="secondaryText">
          {t(`requests.nextStep.${status}`)}
        </AppText>
      )}
      <Divider />
      {request.items.map(item => (
        <RequestItem key={item.id} item={item} />
      ))}
      {pharmacyName !== '' &&
        request.items.some(item => item.isAwaitingCollection) && (
          <Notice
            tone="success"
            icon="map-marker-outline"
            message={t('medicines.pharmacy', {name: pharmacyName})}
          />
        )}
      {request.note !== '' && (
        <AppText variant="small" color="secondaryText">
          {t('requests.note', {note: request.note})}
        </AppText>
      )}
      {isLatest && request.items.some(item => item.status === 'rejected') && (
        <RejectionActions />
      )}
      {request.canWithdraw && (
        <Button
          label={t('requests.withdraw')}
          variant="outline"
          isCompact
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  item: {gap: spacing.sm},
});
