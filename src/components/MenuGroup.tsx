import {Children, Fragment} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildCardSurface, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {Divider} from './Divider';
import {SectionHeading} from './SectionHeading';

interface MenuGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of MenuRow and SwitchRow children with dividers between them. */
export function MenuGroup({
  title,
  footer,
  children,
}: MenuGroupProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <AppText variant="small" color="secondaryText">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {gap: spacing.sm},
    card: {...buildCardSurface(palette), paddingHorizontal: spacing.lg},
  });
