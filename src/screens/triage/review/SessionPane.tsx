import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TriageSession} from '../../../api/triage';
import {
  AppText,
  Avatar,
  ButtonRow,
  Card,
  Notice,
  QueryView,
  ScrollBody,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {
  useMarkReviewed,
  useReviewList,
  useTriageSession,
} from '../../../hooks/triageReview';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../../theme';
import {CallButton} from '../../emergency/CallButton';
import {NextPatientBanner} from '../../queue/NextPatientBanner';
import {OutcomePill} from '../OutcomePill';
import {isUrgentOutcome, OUTCOME_STYLES} from '../outcomeStyles';
import {formatSummary} from './formatSummary';
import {SessionAnswers} from './SessionAnswers';
import {SessionLinks} from './SessionLinks';

interface SessionPaneProps {
  sessionId: string;
  /** Present when the session was opened from the unreviewed list. Called without `sessionId` to return to it. */
  onOpen?: (sessionId?: string) => void;
}

interface SessionProps {
  session: TriageSession;
}

function PatientCard({session}: SessionProps): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const {formatBirthDate, formatDateTime} = useDateFormatter();
  const {isLargeText} = useLayout();
  const time = formatDateTime(session.createdAt);
  return (
    <Card>
      <View style={styles.patientRow}>
        {!isLargeText && <Avatar name={session.patientName} />}
        <View style={styles.patientTexts}>
          <AppText role="heading" variant="heading">
            {session.patientName}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {formatBirthDate(session.patientBirthDate)}
          </AppText>
        </View>
      </View>
      <AppText>{formatSummary(session, localize)}</AppText>
      <OutcomePill outcome={session.outcome} />
      <AppText variant="small" color="secondaryText">
        {session.proxyName
          ? t('session.answeredByProxy', {time, name: session.proxyName})
          : t('session.answered', {time})}
      </AppText>
    </Card>
  );
}

function ReviewNotice({session}: SessionProps): ReactElement | null {
  const {t} = useTranslation('triage');
  const {formatDateTime} = useDateFormatter();
  const {outcome, reviewedAt, reviewedByName} = session;
  if (reviewedAt && reviewedByName) {
    const time = formatDateTime(reviewedAt);
    return (
      <Notice
        tone="success"
        message={t('session.reviewedBy', {name: reviewedByName, time})}
      />
    );
  }
  return isUrgentOutcome(outcome) ? (
    <Notice
      tone={OUTCOME_STYLES[outcome].tone}
      title={t(`session.advised.${outcome}`)}
      message={t('session.callUnknown')}
    />
  ) : null;
}

function PatientCallButton({session}: SessionProps): ReactElement | null {
  const {t} = useTranslation('triage');
  if (session.patientPhone) {
    return <CallButton variant="outline" phoneNumber={session.patientPhone} />;
  }
  return isUrgentOutcome(session.outcome) ? (
    <AppText variant="small" color="secondaryText">
      {t('session.noPhone')}
    </AppText>
  ) : null;
}

function SessionActions({session}: SessionProps): ReactElement {
  const {t} = useTranslation('triage');
  const navigation = useNavigation();
  const markReviewed = useMarkReviewed();
  return (
    <ButtonRow
      buttons={[
        {
          variant: 'outline',
          label: t('session.messagePatient'),
          onPress: () =>
            navigation.navigate('StaffNewThread', {
              patientId: session.patientId,
              triageSessionId: session.id,
            }),
        },
        !session.reviewedAt && {
          label: t('session.markReviewed'),
          isLoading: markReviewed.isPending,
          onPress: () => markReviewed.mutate(session.id),
        },
      ]}
    />
  );
}

/** One session: a screen's body on a phone, the detail pane on a tablet. */
export function SessionPane({
  sessionId,
  onOpen,
}: SessionPaneProps): ReactElement {
  const query = useTriageSession(sessionId);
  const nextSession = useReviewList('unreviewed').items.find(
    ({id}) => id !== sessionId,
  );
  return (
    <>
      {query.data?.reviewedAt && onOpen ? (
        <NextPatientBanner
          patientName={nextSession?.patientName}
          onPress={() => onOpen(nextSession?.id)}
        />
      ) : null}
      <ScrollBody
        onRefresh={query.refetch}
        footer={query.data && <SessionActions session={query.data} />}>
        <QueryView query={query}>
          {session => (
            <>
              <PatientCard session={session} />
              <ReviewNotice session={session} />
              <PatientCallButton session={session} />
              <SessionLinks session={session} />
              <SessionAnswers session={session} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  patientRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  patientTexts: {flex: 1},
});
