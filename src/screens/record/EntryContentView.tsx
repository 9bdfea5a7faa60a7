import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EntryContent, EntryKind} from '../../api/record';
import {AppText, Button, CommentBox, joinLabels} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';
import {IconRow} from './IconRow';
import {LabValue, RangePill} from './LabValue';
import {useOpenLetter} from './useOpenLetter';

interface EntryContentViewProps {
  kind: EntryKind;
  entry: EntryContent;
}

function OpenLetterButton({entry}: {entry: EntryContent}): ReactElement {
  const {t} = useTranslation('record');
  const openLetter = useOpenLetter();
  return (
    <Button
      label={t('openLetter')}
      accessibilityLabel={joinLabels(t('openLetter'), entry.title)}
      variant="outline"
      icon="file-pdf-box"
      isCompact
      onPress={() => openLetter(entry)}
    />
  );
}

/** An entry as the patient reads it. Staff review it in the same form. */
export function EntryContentView({
  kind,
  entry,
}: EntryContentViewProps): ReactElement {
  const {formatLongDate} = useDateFormatter();
  const {isLargeText} = useLayout();
  const {body, publishedByName} = entry;
  return (
    <View style={styles.content}>
      <View accessible>
        <IconRow
          section={kind}
          title={entry.title}
          subtitle={[
            formatLongDate(entry.date),
            kind !== 'lab' && publishedByName,
          ]
            .filter(Boolean)
            .join(isLargeText ? '\n' : ' · ')}>
          <RangePill entry={entry} />
        </IconRow>
      </View>
      <LabValue entry={entry} />
      {body !== '' &&
        (kind === 'lab' ? (
          <CommentBox author={publishedByName} text={body} />
        ) : (
          <AppText selectable>{body}</AppText>
        ))}
      {entry.attachmentId && <OpenLetterButton entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
