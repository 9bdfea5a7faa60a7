import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  joinLabels,
  ListSkeleton,
  QueryView,
  SectionCard,
  TitleRow,
  Touchable,
} from '../../components';
import {usePatientRepeats} from '../../hooks/repeats';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {sizes} from '../../theme';
import {RepeatStatusPill} from './RepeatStatusPill';

const ROW_COUNT_STEP = 3;

/** One patient's requests, for assistants and GPs. */
export function PatientRepeatsSection({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const navigation = useNavigation();
  const {formatDayMonth} = useDateFormatter();
  const {query, items: requests, loadMore} = usePatientRepeats(patientId);
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);

  function showMore(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > requests.length) {
      loadMore();
    }
  }

  const rows = requests.slice(0, rowCount).map(({id, items, ...request}) => {
    const names = joinLabels(...items.map(item => item.name));
    const date = t('requestedOn', {date: formatDayMonth(request.createdAt)});
    return (
      <Touchable
        key={id}
        label={joinLabels(names, date, t(`status.${request.status}`))}
        onPress={() => navigation.navigate('RepeatReview', {requestId: id})}
        style={styles.row}>
        <TitleRow title={names} subtitle={date}>
          <RepeatStatusPill status={request.status} />
        </TitleRow>
      </Touchable>
    );
  });

  return (
    <SectionCard title={t('section.title')} icon="pill">
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() =>
          rows.length > 0 ? (
            rows
          ) : (
            <AppText color="secondaryText">{t('section.empty')}</AppText>
          )
        }
      </QueryView>
      {(requests.length > rowCount || query.hasNextPage) && (
        <Button
          label={t('section.showMore')}
          variant="text"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
