import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components';
import type {OlderPage} from '../../hooks/threads';
import {readableColumn, spacing} from '../../theme';
import {ThreadSkeleton} from './ThreadSkeleton';

/** The skeleton is there before the request starts, so that loading does not move the rows. */
export function OlderPageStatus({
  isAvailable,
  error,
  load,
}: OlderPage): ReactElement | null {
  const {t} = useTranslation(['chat', 'common']);
  if (!isAvailable) {
    return null;
  }
  return (
    <View style={styles.status}>
      {error ? (
        <Notice
          tone="danger"
          message={t('thread.olderFailed')}
          action={{label: t('common:actions.retry'), onPress: load}}
        />
      ) : (
        <ThreadSkeleton bubbleCount={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {...readableColumn, padding: spacing.lg, paddingBottom: 0},
});
