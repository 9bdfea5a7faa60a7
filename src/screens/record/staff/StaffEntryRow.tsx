import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffEntry} from '../../../api/record';
import {Card, joinLabels, Pill} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {Tone} from '../../../theme';
import {IconRow} from '../IconRow';
import {useLabFormatter} from '../useLabFormatter';

const STATUS_TONES: Record<StaffEntry['status'], Tone> = {
  draft: 'warning',
  published: 'info',
  retracted: 'neutral',
};

interface StaffEntryRowProps {
  entry: StaffEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function StaffEntryRow({
  entry,
  isSelected,
  onPress,
}: StaffEntryRowProps): ReactElement {
  const {t} = useTranslation('record');
  const {formatLongDate} = useDateFormatter();
  const {formatResult, formatStatus} = useLabFormatter();
  const result = joinLabels(
    formatResult(entry),
    formatStatus(entry).toLowerCase(),
  );
  const subtitle = [result, formatLongDate(entry.date)]
    .filter(Boolean)
    .join('\n');
  const status = t(`staff.status.${entry.status}`);
  return (
    <Card
      label={joinLabels(entry.title, subtitle, status)}
      isUnread={entry.status === 'draft'}
      isSelected={isSelected}
      onPress={onPress}>
      <IconRow section={entry.kind} title={entry.title} subtitle={subtitle}>
        <Pill label={status} tone={STATUS_TONES[entry.status]} />
      </IconRow>
    </Card>
  );
}
