import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsultType} from '../../../api/appointments';
import {
  AppText,
  Button,
  FactRow,
  Notice,
  QueryView,
  ScrollScreen,
} from '../../../components';
import {useIsOnline} from '../../../hooks/realtime';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {getErrorMessage} from '../../../i18n';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {CalendarSkeleton} from '../calendar/CalendarSkeleton';
import {DayRow} from '../calendar/DayRow';
import {SlotGrid} from '../calendar/SlotGrid';
import {WeekNavigator} from '../calendar/WeekNavigator';
import {ConsultTypeChips} from '../ConsultTypeChips';
import {FreeSlotTile} from './FreeSlotTile';
import {NoFreeSlots} from './NoFreeSlots';
import {useSlotPicker} from './useSlotPicker';
import {useStepSubtitle} from './useStepSubtitle';

export function ChooseSlotScreen({
  navigation,
  route,
}: ScreenProps<'ChooseSlot'>): ReactElement {
  const {t} = useTranslation(['appointments', 'common']);
  const {draft, refusalCode} = route.params;
  const isOnline = useIsOnline();
  const {isLargeText} = useLayout();
  const {formatDateTime} = useDateFormatter();
  const subtitle = useStepSubtitle('time', draft);
  const picker = useSlotPicker(draft.type);
  const {query, weekStart, days, daySlots, slot} = picker;

  function changeType(type: ConsultType): void {
    navigation.setParams({draft: {...draft, type}, refusalCode: undefined});
    picker.showWeek();
  }

  function selectSlot(slotId: string): void {
    navigation.setParams({refusalCode: undefined});
    picker.selectSlot(slotId);
  }

  const refusal = refusalCode && (
    <Notice tone="danger" message={getErrorMessage(refusalCode)} />
  );
  const footer = (
    <>
      {slot && (
        <AppText
          variant="small"
          color="secondaryText"
          align="center"
          maxScale={1.5}>
          {isLargeText
            ? formatDateTime(slot.start)
            : `${formatDateTime(slot.start)} · ${t('duration', {count: slot.durationMin})}`}
        </AppText>
      )}
      <Button
        label={t('common:actions.continue')}
        disabledReason={slot ? undefined : t('picker.selectTime')}
        onPress={() =>
          slot && navigation.navigate('ConfirmBooking', {draft, slot})
        }
      />
    </>
  );

  return (
    <ScrollScreen
      title={t(draft.current ? 'picker.moveTitle' : 'picker.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      footer={refusal || (daySlots.length > 0 && footer)}>
      {draft.current && (
        <>
          <FactRow
            label={t('picker.currentTime')}
            value={formatDateTime(draft.current.start)}
          />
          <ConsultTypeChips
            value={draft.type}
            onChange={changeType}
            isLabelHidden
          />
        </>
      )}
      {weekStart && (
        <WeekNavigator
          weekStart={weekStart}
          lastDate={days.at(-1)?.date ?? weekStart}
          isFirstWeek={picker.isFirstWeek}
          onChange={picker.showWeek}
        />
      )}
      <QueryView
        query={query}
        skeleton={<CalendarSkeleton />}
        errorTitle={t('picker.loadFailed')}
        errorMessage={isOnline ? undefined : t('picker.offline')}>
        {({nextFreeDate}) =>
          daySlots.length === 0 ? (
            <NoFreeSlots
              type={draft.type}
              nextFreeDate={nextFreeDate}
              onShowDate={picker.showWeek}
              onChangeType={changeType}
            />
          ) : (
            <>
              <DayRow
                days={days}
                selectedDate={picker.date}
                onSelect={picker.selectDate}
              />
              <SlotGrid
                role="radiogroup"
                slots={daySlots}
                renderSlot={freeSlot => (
                  <FreeSlotTile
                    key={freeSlot.id}
                    slot={freeSlot}
                    isSelected={freeSlot === slot}
                    onPress={() => selectSlot(freeSlot.id)}
                  />
                )}
              />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
