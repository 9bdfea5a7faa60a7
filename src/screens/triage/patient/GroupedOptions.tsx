import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TriageGroup} from '../../../api/triage';
import {
  AppText,
  Icon,
  type IconName,
  IconTile,
  MAX_CONTROL_TEXT_SCALE,
  Touchable,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {
  buildCardSurface,
  type Palette,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';
import {OptionList, type OptionListProps} from './OptionList';

function OptionGroup({
  group,
  ...listProps
}: Omit<OptionListProps, 'label'> & {group: TriageGroup}): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const title = useTriageText()(group.title);
  const [isExpanded, setIsExpanded] = useState(
    listProps.options.some(option => option.id === listProps.selectedId),
  );
  return (
    <View style={styles.group}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        {!isLargeText && <IconTile icon={group.icon as IconName} size={40} />}
        <AppText
          variant="bodyStrong"
          maxScale={MAX_CONTROL_TEXT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.options}>
          <OptionList label={title} {...listProps} />
        </View>
      )}
    </View>
  );
}

/** A long list of options, folded into groups. Opening one closes no other, so nothing jumps. */
export function GroupedOptions({
  groups,
  options,
  selectedId,
  onSelect,
}: OptionListProps & {groups: TriageGroup[]}): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.list}>
      {groups
        .filter(group => options.some(option => option.groupId === group.id))
        .map(group => (
          <OptionGroup
            key={group.id}
            group={group}
            options={options.filter(option => option.groupId === group.id)}
            selectedId={selectedId}
            onSelect={onSelect}
          />
        ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    list: {gap: spacing.sm},
    group: buildCardSurface(palette),
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    title: {flex: 1},
    options: {padding: spacing.md, paddingTop: 0},
  });
