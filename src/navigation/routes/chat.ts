import {ChatProvider} from '../../context/ChatProvider';
import type {FeatureRoutes} from '../featureRoutes';

export const chatRoutes: FeatureRoutes = {Provider: ChatProvider};
