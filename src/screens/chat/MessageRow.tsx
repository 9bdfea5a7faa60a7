import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '../../api/threads';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {Bubble} from './Bubble';
import {RowFrame} from './RowFrame';
import {StatusLine} from './StatusLine';

interface MessageRowProps {
  message: Message;
  previousTime?: string;
  /** Whether the patient has read it. Only staff are told. */
  isRead: boolean;
}

function useSenderLabel(message: Message): string | undefined {
  const {t} = useTranslation(['chat', 'common']);
  const {user, isStaff} = useAccount();
  const {senderId, senderName, senderRole, isFromProxy} = message;
  if (senderRole !== 'patient') {
    return isStaff
      ? senderName
      : `${senderName} · ${t(`common:roles.${senderRole}`)}`;
  }
  if (isStaff) {
    return isFromProxy ? t('message.onBehalf', {name: senderName}) : undefined;
  }
  return senderId === user.id ? undefined : senderName;
}

function MessageRowView({
  message,
  previousTime,
  isRead,
}: MessageRowProps): ReactElement {
  const {t} = useTranslation('chat');
  const {isStaff} = useAccount();
  const time = useDateFormatter().formatTime(message.createdAt);
  const isOutgoing = (message.senderRole !== 'patient') === isStaff;
  const side = isOutgoing ? 'outgoing' : 'incoming';
  return (
    <RowFrame time={message.createdAt} previousTime={previousTime}>
      <Bubble
        kind={message.isInternal ? 'note' : side}
        senderLabel={useSenderLabel(message)}
        body={message.body}
        files={message.attachments}
      />
      {isOutgoing && !message.isInternal ? (
        <StatusLine
          label={`${time} · ${t(isRead ? 'message.read' : 'message.sent')}`}
          icon={isRead ? 'check-all' : 'check'}
          color={isRead ? 'accentText' : undefined}
          isOutgoing
        />
      ) : (
        <StatusLine label={time} isOutgoing={isOutgoing} />
      )}
    </RowFrame>
  );
}

export const MessageRow = memo(MessageRowView);
