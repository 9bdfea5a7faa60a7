import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Implemented by ImageConverter.mm and ImageConverterModule.kt. */
export interface Spec extends TurboModule {
  /**
   * Writes an upright JPEG whose longer side is at most `maxDimensionPx`. `quality` runs from
   * 0 to 1. Rejects when the system cannot decode the source.
   */
  convertToJpeg(
    sourcePath: string,
    targetPath: string,
    maxDimensionPx: number,
    quality: number,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ImageConverter');
