import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../components';
import {useUploadProgress} from '../../hooks/outbox';
import {useIsSocketConnected} from '../../hooks/realtime';
import {useAccount} from '../../hooks/useAccount';
import type {OutboxEntry} from '../../services/outbox/entries';
import {radii} from '../../theme';
import {Bubble} from './Bubble';
import {RowFrame} from './RowFrame';
import {StatusLine} from './StatusLine';

interface PendingStatusProps {
  entry: OutboxEntry;
  /** An earlier message has failed. */
  isBlocked: boolean;
}

function PendingStatus({entry, isBlocked}: PendingStatusProps): ReactElement {
  const {t} = useTranslation('chat');
  const isConnected = useIsSocketConnected();
  const progress = useUploadProgress(entry.clientId);
  const isUploading =
    isConnected &&
    progress !== undefined &&
    entry.attachmentIds.length < entry.files.length;
  const state = isConnected ? 'sending' : 'waitingForConnection';
  return (
    <>
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar label={t('message.uploading')} progress={progress} />
        </View>
      )}
      <StatusLine
        label={t(`message.${isBlocked ? 'waitingForEarlier' : state}`)}
        icon="clock-outline"
        isOutgoing
      />
    </>
  );
}

interface UnsentRowProps extends PendingStatusProps {
  previousTime?: string;
  /** Replaces the status of an entry that has failed. */
  failure?: ReactNode;
}

function UnsentRowView({
  entry,
  previousTime,
  isBlocked,
  failure,
}: UnsentRowProps): ReactElement {
  const {user, isStaff} = useAccount();
  return (
    <RowFrame time={entry.createdAt} previousTime={previousTime}>
      <Bubble
        kind={entry.isInternal ? 'note' : 'outgoing'}
        senderLabel={isStaff ? user.displayName : undefined}
        body={entry.body}
        files={entry.files}
      />
      {failure ?? <PendingStatus entry={entry} isBlocked={isBlocked} />}
    </RowFrame>
  );
}

export const UnsentRow = memo(UnsentRowView);

const styles = StyleSheet.create({
  progress: {
    width: 160,
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
