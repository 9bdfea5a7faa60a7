import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffEntry} from '../../../api/record';
import {Card, joinLabels, Pill} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {IconRow} from '../IconRow';
import {RangePill} from '../LabValue';
import {useLabFormatter} from '../useLabFormatter';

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
  const isPublished = entry.status === 'published';
  // A row has one pill: the verdict of a published result, otherwise the entry's status.
  const result = joinLabels(
    formatResult(entry),
    !isPublished && formatStatus(entry).toLowerCase(),
  );
  const subtitle = [result, formatLongDate(entry.date)]
    .filter(Boolean)
    .join('\n');
  const status = t(`staff.status.${entry.status}`);
  return (
    <Card
      label={joinLabels(
        entry.title,
        subtitle,
        isPublished && formatStatus(entry),
        status,
      )}
      isUnread={entry.status === 'draft'}
      isSelected={isSelected}
      onPress={onPress}>
      <IconRow section={entry.kind} title={entry.title} subtitle={subtitle}>
        {isPublished ? (
          <RangePill entry={entry} />
        ) : (
          <Pill
            label={status}
            tone={entry.status === 'draft' ? 'warning' : 'neutral'}
          />
        )}
      </IconRow>
    </Card>
  );
}
