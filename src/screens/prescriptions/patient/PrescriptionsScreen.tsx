import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenFrame, SegmentedControl} from '../../../components';
import {usePatientRepeats} from '../../../hooks/repeats';
import {useActivePatient} from '../../../hooks/useActivePatient';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {readableColumn, spacing, useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {MedicinesPane, type RepeatFormValues} from './MedicinesPane';
import {RequestsPane} from './RequestsPane';

export function PrescriptionsScreen({
  navigation,
  route,
}: ScreenProps<'Prescriptions'>): ReactElement {
  const {t} = useTranslation('prescriptions');
  const repeats = usePatientRepeats(useActivePatient().id);
  // Held above the panes, so that the input survives a visit to the other tab.
  const form = useForm<RepeatFormValues>({
    defaultValues: {medicationIds: [], note: ''},
  });
  const {discardDialog} = useUnsavedChangesGuard(form.formState.isDirty);
  const tab = route.params?.tab ?? 'medicines';
  // The full labels would need two lines, and the control does not scroll away.
  const labelGroup = useLayout().isLargeText ? 'shortTabs' : 'tabs';

  return (
    <ScreenFrame title={t('title')} onBack={navigation.goBack}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('title')}
          value={tab}
          onChange={value => navigation.setParams({tab: value})}
          options={[
            {value: 'medicines', label: t(`${labelGroup}.medicines`)},
            {value: 'requests', label: t(`${labelGroup}.requests`)},
          ]}
        />
      </View>
      {tab === 'medicines' ? (
        <MedicinesPane
          query={repeats.query}
          form={form}
          onSubmitted={() => navigation.setParams({tab: 'requests'})}
        />
      ) : (
        <RequestsPane
          repeats={repeats}
          onStartRequest={() => navigation.setParams({tab: 'medicines'})}
        />
      )}
      {discardDialog}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: {...readableColumn, padding: spacing.lg, paddingBottom: spacing.xs},
});
