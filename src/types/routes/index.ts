import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccessLogRouteParams} from './accessLog';
import type {AdminRouteParams} from './admin';
import type {AppointmentsRouteParams} from './appointments';
import type {AttachmentsRouteParams} from './attachments';
import type {AuthRouteParams} from './auth';
import type {ChatRouteParams} from './chat';
import type {FamilyRouteParams} from './family';
import type {HomeRouteParams} from './home';
import type {InboxRouteParams} from './inbox';
import type {PatientImportRouteParams} from './patientImport';
import type {PatientsRouteParams} from './patients';
import type {PrescriptionsRouteParams} from './prescriptions';
import type {RecordRouteParams} from './record';
import type {ScheduleRouteParams} from './schedule';
import type {SecurityRouteParams} from './security';
import type {SettingsRouteParams} from './settings';
import type {TriageRouteParams} from './triage';
import type {VideoRouteParams} from './video';

export type TabName =
  | 'Home'
  | 'Chat'
  | 'Appointments'
  | 'Settings'
  | 'Inbox'
  | 'Schedule'
  | 'Repeats'
  | 'Patients'
  | 'More';

/** `Tabs` is the bottom of the signed-in stack: `popTo('Tabs', {screen: 'Chat'})`. */
export type RouteParams = {
  Tabs: {screen: TabName} | undefined;
} & AccessLogRouteParams &
  AdminRouteParams &
  AppointmentsRouteParams &
  AttachmentsRouteParams &
  AuthRouteParams &
  ChatRouteParams &
  FamilyRouteParams &
  HomeRouteParams &
  InboxRouteParams &
  PatientImportRouteParams &
  PatientsRouteParams &
  PrescriptionsRouteParams &
  RecordRouteParams &
  ScheduleRouteParams &
  SecurityRouteParams &
  SettingsRouteParams &
  TriageRouteParams &
  VideoRouteParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
