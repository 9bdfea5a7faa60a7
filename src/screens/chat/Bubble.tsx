import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isImageType} from '../../api/attachments';
import {AppText, Icon, joinLabels} from '../../components';
import {
  buildCardSurface,
  type ColorName,
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {
  AttachmentGroup,
  type MessageFile,
} from '../attachments/AttachmentGroup';

type BubbleKind = 'incoming' | 'outgoing' | 'note';

const TEXT_COLORS: Record<BubbleKind, {heading: ColorName; body: ColorName}> = {
  incoming: {heading: 'accentText', body: 'text'},
  outgoing: {heading: 'onBrand', body: 'onBrand'},
  note: {heading: 'warningText', body: 'warningText'},
};

interface BubbleProps {
  kind: BubbleKind;
  /** Who wrote it, where the side does not tell. */
  senderLabel?: string;
  body: string;
  files: MessageFile[];
}

export function Bubble({
  kind,
  senderLabel,
  body,
  files,
}: BubbleProps): ReactElement {
  const {t} = useTranslation('chat');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const colors = TEXT_COLORS[kind];
  const isNote = kind === 'note';
  const heading = [isNote && t('message.internalNote'), senderLabel]
    .filter(Boolean)
    .join(' · ');
  const spokenSender = heading || (kind === 'outgoing' && t('you'));
  return (
    <View
      style={[
        styles.bubble,
        isLargeText && styles.wide,
        files.length > 0 && styles.withFiles,
        styles[kind],
      ]}>
      <AttachmentGroup
        files={files.filter(file => isImageType(file.mimeType))}
      />
      {heading || body ? (
        <View
          accessible
          role="group"
          aria-label={joinLabels(spokenSender, body)}
          style={styles.texts}>
          {heading ? (
            <View style={styles.heading}>
              {isNote && (
                <Icon name="eye-off-outline" size={16} color={colors.heading} />
              )}
              <AppText
                variant="captionStrong"
                color={colors.heading}
                style={styles.headingText}>
                {heading}
              </AppText>
            </View>
          ) : null}
          {body ? (
            <AppText selectable color={colors.body}>
              {body}
            </AppText>
          ) : null}
        </View>
      ) : null}
      <AttachmentGroup
        files={files.filter(file => !isImageType(file.mimeType))}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bubble: {maxWidth: '84%', padding: spacing.xs, borderRadius: radii.lg},
    wide: {maxWidth: '94%'},
    withFiles: {width: 288},
    incoming: {
      ...buildCardSurface(palette),
      alignSelf: 'flex-start',
      borderBottomLeftRadius: spacing.xs,
    },
    outgoing: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: spacing.xs,
      backgroundColor: palette.header,
    },
    note: {
      width: '100%',
      maxWidth: '100%',
      backgroundColor: palette.warningFill,
    },
    texts: {gap: 2, paddingHorizontal: 10, paddingVertical: 6},
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    headingText: {flexShrink: 1},
  });
