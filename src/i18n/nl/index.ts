import {accessLog} from './accessLog';
import {admin} from './admin';
import {appointments} from './appointments';
import {attachments} from './attachments';
import {auth} from './auth';
import {chat} from './chat';
import {common} from './common';
import {family} from './family';
import {home} from './home';
import {inbox} from './inbox';
import {patientImport} from './patientImport';
import {patients} from './patients';
import {pin} from './pin';
import {prescriptions} from './prescriptions';
import {record} from './record';
import {schedule} from './schedule';
import {settings} from './settings';
import {summary} from './summary';
import {triage} from './triage';
import {video} from './video';

export const nl = {
  accessLog,
  admin,
  appointments,
  attachments,
  auth,
  chat,
  common,
  family,
  home,
  inbox,
  patientImport,
  patients,
  pin,
  prescriptions,
  record,
  schedule,
  settings,
  summary,
  triage,
  video,
};
