import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TriagePublicationStatus} from '../../../api/triage';
import {AppText, Notice, Pill, SectionCard} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';

interface PublicationCardProps {
  status: TriagePublicationStatus;
  /** Whether the publication in force is of the latest set. */
  isPublished: boolean;
}

export function PublicationCard({
  status: {latestSet, publication},
  isPublished,
}: PublicationCardProps): ReactElement {
  const {t} = useTranslation('triage');
  const {formatLongDate} = useDateFormatter();
  return (
    <>
      <SectionCard
        title={t('questionSet.version', {id: latestSet.id})}
        action={
          <Pill
            label={t(
              isPublished ? 'questionSet.published' : 'questionSet.unpublished',
            )}
            tone={isPublished ? 'success' : 'warning'}
          />
        }>
        <AppText>
          {publication
            ? t('questionSet.inUse', {
                id: publication.questionSetId,
                name: publication.publishedByName,
                date: formatLongDate(publication.publishedAt),
              })
            : t('questionSet.notInUse')}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('questionSet.rules')}
        </AppText>
      </SectionCard>
      <Notice
        tone="warning"
        title={t('questionSet.warningTitle')}
        message={t('questionSet.warningMessage')}
      />
    </>
  );
}
