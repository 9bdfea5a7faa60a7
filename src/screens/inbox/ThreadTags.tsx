import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pill, Touchable} from '../../components';
import {sizes, spacing} from '../../theme';
import type {ThreadTag} from './useThreadTags';

interface ThreadTagsProps {
  tags: ThreadTag[];
  /** Makes the triage tag a button. */
  onOpenTriage?: (sessionId: string) => void;
}

export function ThreadTags({
  tags,
  onOpenTriage,
}: ThreadTagsProps): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <View style={styles.tags}>
      {tags.map(({label, tone, triageSessionId}) =>
        triageSessionId && onOpenTriage ? (
          <Touchable
            key={label}
            label={t('thread.triageAnswers')}
            onPress={() => onOpenTriage(triageSessionId)}
            style={styles.button}>
            <Pill label={label} tone={tone} icon="open-in-new" />
          </Touchable>
        ) : (
          <Pill key={label} label={label} tone={tone} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  button: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
