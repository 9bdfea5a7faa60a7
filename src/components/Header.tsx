import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {FocusedHeading} from './FocusedHeading';
import {IconButton} from './IconButton';

export interface HeaderProps {
  title: string;
  /** See isIdentifier of AppText. */
  isTitleIdentifier?: boolean;
  subtitle?: string;
  onBack?: () => void;
  /** Shown before the title, such as the BrandMark on Home. */
  leading?: ReactNode;
  /** IconButtons with color="onBrand". */
  actions?: ReactNode;
}

export function Header({
  title,
  isTitleIdentifier,
  subtitle,
  onBack,
  leading,
  actions,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            label={t('actions.back')}
            icon="chevron-left"
            color="onBrand"
            onPress={onBack}
          />
        )}
        {leading ? <View style={styles.indented}>{leading}</View> : null}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <FocusedHeading
            title={title}
            variant="headerTitle"
            color="onBrand"
            numberOfLines={2}
            isIdentifier={isTitleIdentifier}
          />
          {subtitle ? (
            <AppText
              variant="small"
              color="onBrand"
              maxScale={1.4}
              numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {backgroundColor: palette.header},
    row: {
      minHeight: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    titles: {flex: 1, paddingVertical: 10, paddingRight: spacing.sm},
    indented: {marginLeft: spacing.md},
  });
