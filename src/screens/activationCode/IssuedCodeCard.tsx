import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IssuedCode} from '../../api/activation';
import {AppText, FactRow, Notice} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {groupCharacters} from '../../utils/codes';
import {CodePanel} from './CodePanel';

interface IssuedCodeCardProps {
  issuedCode: IssuedCode;
  /** Staff activate without a date of birth. */
  isStaff?: boolean;
}

/** What a person needs to activate, in the order in which the app asks for it. It has no surface. */
export function IssuedCodeCard({
  issuedCode,
  isStaff = false,
}: IssuedCodeCardProps): ReactElement {
  const {t} = useTranslation('auth');
  const {practice} = useAccount();
  const {formatLongDate, formatTime} = useDateFormatter();
  const {displayName, username, code, expiresAt} = issuedCode;
  return (
    <View style={styles.content}>
      <CodePanel
        label={t('practiceCode')}
        code={groupCharacters(practice.agbCode)}
      />
      <CodePanel label={t('activationCode')} code={code} />
      <AppText>
        {t(isStaff ? 'issuedCode.staffIntro' : 'issuedCode.patientIntro', {
          name: displayName,
        })}
      </AppText>
      <FactRow icon="account-outline" label={t('username')} value={username} />
      <FactRow
        icon="calendar-clock-outline"
        label={t('issuedCode.validUntil')}
        value={`${formatLongDate(expiresAt)}, ${formatTime(expiresAt)}`}
      />
      <Notice tone="warning" message={t('issuedCode.shownOnce')} />
    </View>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
