import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayout} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Divider} from './Divider';
import {FocusedHeading} from './FocusedHeading';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Notice} from './Notice';
import {Overlay} from './Overlay';
import {OverlayScrollView} from './OverlayScrollView';
import type {PressHandler} from './Touchable';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Names the outcome, such as "Cancel appointment". */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: PressHandler;
  onCancel: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  icon,
  isDestructive,
  isLoading,
  error,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  if (!isVisible) {
    return null;
  }
  const contentStyle = isLargeText ? styles.largeTextContent : styles.content;
  // Large text can fill the dialog. With children, the keyboard may need the room instead.
  const areActionsPinned = isLargeText && !children;
  const actions = (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={styles.group}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="outline"
          onPress={onCancel}
        />
      </View>
    </>
  );
  return (
    <Overlay label={title} placement="center" onDismiss={onCancel}>
      <OverlayScrollView contentStyle={contentStyle}>
        {icon && !isLargeText && (
          <View style={styles.icon}>
            <IconTile
              icon={icon}
              tone={isDestructive ? 'danger' : 'info'}
              size={64}
              isRound
            />
          </View>
        )}
        <View style={styles.group}>
          <FocusedHeading title={title} align="center" />
          {message ? (
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
        {!areActionsPinned && actions}
      </OverlayScrollView>
      {areActionsPinned && (
        <>
          <Divider />
          <View style={contentStyle}>{actions}</View>
        </>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.xl},
  largeTextContent: {gap: spacing.lg, padding: spacing.md},
  icon: {alignItems: 'center'},
  group: {gap: spacing.sm},
});
