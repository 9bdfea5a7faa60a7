import {AttachmentViewerScreen} from '../../screens/attachments/AttachmentViewerScreen';
import {DownloadCleanup} from '../../screens/attachments/DownloadCleanup';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

export const attachmentsRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'AttachmentViewer',
      roles: [...PATIENT_ROLES, ...CLINICAL_ROLES],
      getComponent: () => AttachmentViewerScreen,
      // From iOS 26 a swipe anywhere goes back, which would compete with panning a zoomed photo.
      options: {fullScreenGestureEnabled: false},
    },
  ],
  Provider: DownloadCleanup,
};
