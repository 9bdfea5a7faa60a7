import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren} from 'react';
import type {Role} from '../api/account';
import type {RouteName, ScreenProps, TabName} from '../types/routes';

export const PATIENT_ROLES: Role[] = ['patient'];
/** Staff who may read medical data. */
export const CLINICAL_ROLES: Role[] = ['assistant', 'gp'];
export const STAFF_ROLES: Role[] = [...CLINICAL_ROLES, 'admin'];
export const ALL_ROLES: Role[] = [...PATIENT_ROLES, ...STAFF_ROLES];

/** Metro inlines imports, so a screen's module is first evaluated when `getComponent` is called. */
export type LazyRoute<Names extends RouteName = RouteName> = {
  [Name in Names]: {
    name: Name;
    getComponent: () => ComponentType<ScreenProps<Name>>;
  };
}[Names];

type StackRoute = LazyRoute & {
  roles: Role[];
  /** No `presentation`: a native modal would cover the PIN lock. */
  options?: Pick<
    NativeStackNavigationOptions,
    'animation' | 'fullScreenGestureEnabled' | 'gestureEnabled' | 'orientation'
  >;
};

export type TabRoute = LazyRoute<TabName> & {
  roles: Role[];
  useBadgeCount?: () => number | undefined;
};

/** What one feature adds to the signed-in app. */
export interface FeatureRoutes {
  screens?: StackRoute[];
  tabs?: TabRoute[];
  /** Mounted from sign-in to sign-out, also behind the lock and across a change of patient. */
  Provider?: ComponentType<PropsWithChildren>;
}
