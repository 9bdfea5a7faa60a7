import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Implemented by AudioDevicesModule.kt. The module is null on iOS. */
export interface Spec extends TurboModule {
  /** Needs no permission. */
  isBluetoothHeadsetConnected(): boolean;
}

export default TurboModuleRegistry.get<Spec>('AudioDevicesAndroid');
