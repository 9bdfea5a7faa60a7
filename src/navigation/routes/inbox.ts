import {useInboxBadgeCount} from '../../hooks/inbox';
import {InboxSyncProvider} from '../../screens/inbox/InboxSyncProvider';
import {ArchiveScreen} from '../../screens/inbox/list/ArchiveScreen';
import {InboxScreen} from '../../screens/inbox/list/InboxScreen';
import {TemplateFormScreen} from '../../screens/inbox/templates/TemplateFormScreen';
import {TemplateListScreen} from '../../screens/inbox/templates/TemplateListScreen';
import {ChooseRecipientScreen} from '../../screens/inbox/thread/ChooseRecipientScreen';
import {StaffNewThreadScreen} from '../../screens/inbox/thread/StaffNewThreadScreen';
import {StaffThreadScreen} from '../../screens/inbox/thread/StaffThreadScreen';
import {ThreadPatientScreen} from '../../screens/inbox/thread/ThreadPatientScreen';
import {CLINICAL_ROLES, type FeatureRoutes} from '../featureRoutes';

const roles = CLINICAL_ROLES;

export const inboxRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Inbox',
      roles,
      getComponent: () => InboxScreen,
      useBadgeCount: useInboxBadgeCount,
    },
  ],
  screens: [
    {name: 'InboxArchive', roles, getComponent: () => ArchiveScreen},
    {name: 'StaffThread', roles, getComponent: () => StaffThreadScreen},
    {name: 'ChooseRecipient', roles, getComponent: () => ChooseRecipientScreen},
    {name: 'StaffNewThread', roles, getComponent: () => StaffNewThreadScreen},
    {name: 'ThreadPatient', roles, getComponent: () => ThreadPatientScreen},
    {name: 'ReplyTemplates', roles, getComponent: () => TemplateListScreen},
    {name: 'ReplyTemplateForm', roles, getComponent: () => TemplateFormScreen},
  ],
  Provider: InboxSyncProvider,
};
