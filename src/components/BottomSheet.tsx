import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayout} from '../theme';
import {Divider} from './Divider';
import {FocusedHeading} from './FocusedHeading';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {OverlayScrollView} from './OverlayScrollView';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned beneath the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone and is centred on a tablet. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactElement | null {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      onDismiss={onClose}>
      <View style={styles.titleRow}>
        <FocusedHeading
          title={title}
          variant="headerTitle"
          style={styles.title}
        />
        <IconButton
          label={t('actions.close')}
          icon="close"
          color="secondaryText"
          onPress={onClose}
        />
      </View>
      <OverlayScrollView contentStyle={styles.content}>
        {children}
      </OverlayScrollView>
      {footer ? (
        <>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </>
      ) : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  title: {flex: 1},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  footer: {gap: spacing.sm, padding: spacing.lg},
});
