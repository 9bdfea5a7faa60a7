import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';
import {useReviewCounts} from '../../hooks/triageReview';
import {useAccount} from '../../hooks/useAccount';

/** The triage rows of the staff's More tab. */
export function TriageMenuGroup(): ReactElement | null {
  const {t} = useTranslation('triage');
  const navigation = useNavigation();
  const {role} = useAccount();
  const {unreviewedCount, urgentCount} = useReviewCounts() ?? {};
  if (role === 'admin') {
    return null;
  }
  return (
    <MenuGroup>
      <MenuRow
        icon="clipboard-pulse-outline"
        label={t('review.title')}
        description={
          urgentCount
            ? t('review.urgentCount', {count: urgentCount})
            : undefined
        }
        count={unreviewedCount}
        onPress={() => navigation.navigate('TriageReview')}
      />
      {role === 'gp' && (
        <MenuRow
          icon="file-tree-outline"
          label={t('questionSet.title')}
          description={t('questionSet.menuDescription')}
          onPress={() => navigation.navigate('TriageQuestionSet')}
        />
      )}
    </MenuGroup>
  );
}
