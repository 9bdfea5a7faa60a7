import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TriageFlow, TriageText} from '../../api/triage';
import {AppText, Icon, type IconName, SectionCard} from '../../components';
import {useTriageText} from '../../hooks/triage';
import {type ColorName, spacing, typography, useLayout} from '../../theme';

interface AdviceCardProps {
  title: string;
  texts: TriageText[];
  icon: IconName;
  iconColor: ColorName;
}

function AdviceCard({
  title,
  texts,
  icon,
  iconColor,
}: AdviceCardProps): ReactElement {
  const localize = useTriageText();
  const lineHeight = typography.body.lineHeight * useLayout().fontScale;
  return (
    <SectionCard title={title}>
      {texts.map(text => (
        <View key={text.en} style={styles.row}>
          <View style={[styles.bullet, {height: lineHeight}]}>
            <Icon name={icon} size={22} color={iconColor} />
          </View>
          <AppText style={styles.text}>{localize(text)}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}

/** A flow's self-care advice, and when to get in touch after all. */
export function AdviceCards({flow}: {flow: TriageFlow}): ReactElement {
  const {t} = useTranslation('triage');
  return (
    <>
      <AdviceCard
        title={t('outcome.adviceTitle')}
        texts={flow.advice}
        icon="check-circle-outline"
        iconColor="successText"
      />
      <AdviceCard
        title={t('outcome.contactIfTitle')}
        texts={flow.contactIf}
        icon="alert-circle-outline"
        iconColor="warningText"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  bullet: {justifyContent: 'center'},
  text: {flex: 1},
});
