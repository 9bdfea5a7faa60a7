import type {FeatureRoutes} from '../featureRoutes';
import {accessLogRoutes} from './accessLog';
import {adminRoutes} from './admin';
import {appointmentsRoutes} from './appointments';
import {attachmentsRoutes} from './attachments';
import {chatRoutes} from './chat';
import {familyRoutes} from './family';
import {homeRoutes} from './home';
import {inboxRoutes} from './inbox';
import {notificationsRoutes} from './notifications';
import {patientImportRoutes} from './patientImport';
import {patientsRoutes} from './patients';
import {prescriptionsRoutes} from './prescriptions';
import {recordRoutes} from './record';
import {scheduleRoutes} from './schedule';
import {securityRoutes} from './security';
import {settingsRoutes} from './settings';
import {triageRoutes} from './triage';
import {videoRoutes} from './video';

export const SIGNED_IN_FEATURES: FeatureRoutes[] = [
  accessLogRoutes,
  adminRoutes,
  appointmentsRoutes,
  attachmentsRoutes,
  chatRoutes,
  familyRoutes,
  homeRoutes,
  inboxRoutes,
  notificationsRoutes,
  patientImportRoutes,
  patientsRoutes,
  prescriptionsRoutes,
  recordRoutes,
  scheduleRoutes,
  securityRoutes,
  settingsRoutes,
  triageRoutes,
  videoRoutes,
];
