import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, TitleRow} from '../../components';
import {spacing, useLayout} from '../../theme';
import type {RecordSection} from '../../types/routes/record';
import {SECTION_ICONS} from './RecordTabs';

/** A TitleRow behind the icon of its section. */
export function IconRow({
  section,
  ...titleProps
}: ComponentProps<typeof TitleRow> & {section: RecordSection}): ReactElement {
  const {isLargeText} = useLayout();
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <IconTile
          icon={SECTION_ICONS[section]}
          tone={section === 'allergy' ? 'warning' : 'info'}
        />
      )}
      <View style={styles.title}>
        <TitleRow {...titleProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
