import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components';
import {useActionMutation} from '../../hooks/useActionMutation';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';

interface StartCallButtonProps {
  isPatientPresent: boolean;
  onStart: () => Promise<void>;
}

export function StartCallButton({
  isPatientPresent,
  onStart,
}: StartCallButtonProps): ReactElement {
  const {t} = useTranslation('video');
  const styles = useThemedStyles(buildStyles);
  const {mutate, isPending} = useActionMutation({mutationFn: onStart});
  return (
    <View style={styles.panel}>
      <Button
        isPill
        icon="video"
        label={t('start')}
        isLoading={isPending}
        disabledReason={isPatientPresent ? undefined : t('startDisabled')}
        onPress={() => mutate()}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      padding: spacing.sm,
      borderRadius: radii.xl + spacing.sm,
      backgroundColor: palette.callPanel,
    },
  });
