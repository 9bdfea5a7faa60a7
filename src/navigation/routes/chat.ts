import {ChatProvider} from '../../context/ChatProvider';
import {useUnreadMessageCount} from '../../hooks/threadList';
import {NewThreadScreen} from '../../screens/chat/NewThreadScreen';
import {ThreadListScreen} from '../../screens/chat/ThreadListScreen';
import {ThreadScreen} from '../../screens/chat/ThreadScreen';
import {type FeatureRoutes, PATIENT_ROLES} from '../featureRoutes';

export const chatRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Chat',
      roles: PATIENT_ROLES,
      getComponent: () => ThreadListScreen,
      useBadgeCount: useUnreadMessageCount,
    },
  ],
  screens: [
    {name: 'Thread', roles: PATIENT_ROLES, getComponent: () => ThreadScreen},
    {
      name: 'NewThread',
      roles: PATIENT_ROLES,
      getComponent: () => NewThreadScreen,
    },
  ],
  Provider: ChatProvider,
};
