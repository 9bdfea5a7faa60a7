import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Clinician} from '../../api/slots';
import {
  AppText,
  Avatar,
  BottomSheet,
  Card,
  ChoiceChips,
  Icon,
  joinLabels,
  RadioGroup,
} from '../../components';
import {spacing, useLayout} from '../../theme';

interface ClinicianPickerProps {
  clinicians: Clinician[];
  selected: Clinician;
  onSelect: (staffId: string) => void;
}

/** Chips on a tablet. A phone has no room for them, so it opens a sheet. */
export function ClinicianPicker({
  clinicians,
  selected,
  onSelect,
}: ClinicianPickerProps): ReactElement {
  const {t} = useTranslation(['schedule', 'common']);
  const {isWide, isLargeText} = useLayout();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const options = clinicians.map(({id, name, role, isBookable}) => ({
    value: id,
    label: isBookable ? name : t('formerClinician', {name}),
    description: t(`common:roles.${role}`),
  }));
  const choiceProps = {
    label: t('clinician'),
    isLabelHidden: true,
    options,
    value: selected.id,
  };

  function selectAndClose(staffId: string): void {
    onSelect(staffId);
    setSheetVisible(false);
  }

  if (isWide) {
    return <ChoiceChips {...choiceProps} onChange={onSelect} />;
  }
  return (
    <>
      <Card
        label={joinLabels(t('clinician'), selected.name)}
        onPress={() => setSheetVisible(true)}
        style={styles.card}>
        {!isLargeText && <Avatar name={selected.name} size={36} />}
        <AppText variant="bodyStrong" style={styles.name}>
          {selected.name}
        </AppText>
        <Icon name="chevron-down" />
      </Card>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('clinician')}
        onClose={() => setSheetVisible(false)}>
        <RadioGroup {...choiceProps} onChange={selectAndClose} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: {flex: 1},
});
