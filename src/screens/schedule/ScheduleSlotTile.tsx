import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../api/slots';
import {AppText, Icon, joinLabels, Touchable} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {type ColorName, radii, sizes, spacing, usePalette} from '../../theme';
import {arePropsDeepEqual} from '../../utils/arePropsDeepEqual';

const STATUS_COLORS = {
  free: {text: 'accentText', fill: 'card', border: 'primary'},
  booked: {text: 'onPrimary', fill: 'primary', border: 'primary'},
  blocked: {text: 'neutralText', fill: 'neutralFill', border: 'neutralFill'},
  unused: {text: 'secondaryText', fill: 'page', border: 'divider'},
  completed: {text: 'successText', fill: 'successFill', border: 'successFill'},
  noShow: {text: 'warningText', fill: 'warningFill', border: 'warningFill'},
} as const satisfies Record<string, Record<string, ColorName>>;

function getSlotStatus(
  {state, appointment}: Slot,
  hasStarted: boolean,
): keyof typeof STATUS_COLORS {
  if (appointment?.state === 'completed' || appointment?.state === 'noShow') {
    return appointment.state;
  }
  return state === 'free' && hasStarted ? 'unused' : state;
}

interface ScheduleSlotTileProps {
  slot: Slot;
  hasStarted: boolean;
  onPress: (slot: Slot) => void;
}

export const ScheduleSlotTile = memo(function SlotTile({
  slot,
  hasStarted,
  onPress,
}: ScheduleSlotTileProps): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const palette = usePalette();
  const {formatTime, formatWeekdayDate} = useDateFormatter();
  const status = getSlotStatus(slot, hasStarted);
  const {text, fill, border} = STATUS_COLORS[status];
  const times = `${formatTime(slot.start)} – ${formatTime(slot.end)}`;
  const statusName = t(`states.${status}`);
  const patientName = slot.appointment?.patientName;
  return (
    <Touchable
      label={joinLabels(
        times,
        statusName,
        patientName,
        t(`appointments:types.${slot.type}`),
        formatWeekdayDate(slot.start),
      )}
      onPress={() => onPress(slot)}
      style={[
        styles.tile,
        {backgroundColor: palette[fill], borderColor: palette[border]},
      ]}>
      <View style={styles.timeRow}>
        <AppText variant="label" color={text} style={styles.times}>
          {times}
        </AppText>
        {slot.type === 'video' && (
          <Icon name="video-outline" size={18} color={text} />
        )}
      </View>
      {patientName && (
        <AppText variant="small" color={text} numberOfLines={2}>
          {patientName}
        </AppText>
      )}
      {(!patientName || status !== 'booked') && (
        <AppText variant={patientName ? 'captionStrong' : 'small'} color={text}>
          {statusName}
        </AppText>
      )}
    </Touchable>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  times: {flexShrink: 1},
});
