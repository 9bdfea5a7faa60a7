import {createNavigationContainerRef} from '@react-navigation/native';
import type {RouteParams} from '../types/routes';

/** For navigation from outside a screen. It is ready after the first unlock. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
