import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Home} from '../../api/home';
import {MenuGroup, MenuRow} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';

/** One row per other profile with unread messages. A row opens that profile's chat. */
export function OtherProfileMessages({
  home,
}: {
  home: Home | undefined;
}): ReactElement | null {
  const {t} = useTranslation('home');
  const {patients, switchPatient} = usePatientSelection();
  const rows = patients.flatMap(({id, givenName, isSelf}) => {
    const count = home?.otherProfiles.find(
      ({patientId}) => patientId === id,
    )?.unreadMessageCount;
    return count ? (
      <MenuRow
        key={id}
        icon="message-badge-outline"
        label={t(isSelf ? 'unreadForSelf' : 'unreadForOther', {
          count,
          name: givenName,
        })}
        onPress={() => switchPatient(id, 'Chat')}
      />
    ) : (
      []
    );
  });
  return rows.length > 0 ? <MenuGroup>{rows}</MenuGroup> : null;
}
