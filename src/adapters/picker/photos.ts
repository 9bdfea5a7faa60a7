import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {LocalFile, PickResult} from '../../types/adapters';
import {importFile} from '../files/fileSystem';
import {permissions} from '../permissions';
import {JPEG_FORMAT, JPEG_QUALITY, MAX_DIMENSION_PX} from './photoFormat';

/** A quality below 1 makes both platforms re-encode the photo, which converts HEIC to JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: JPEG_QUALITY,
  maxWidth: MAX_DIMENSION_PX,
  maxHeight: MAX_DIMENSION_PX,
};

const PNG_FORMAT = {extension: 'png', mimeType: 'image/png'};

async function importPhoto(
  {uri, type}: Asset,
  index: number,
): Promise<LocalFile> {
  if (!uri) {
    throw new Error(`The picked asset at index=${index} has no uri`);
  }
  // A re-encoded photo is reported as image/jpg on iOS, and with its original type on Android.
  const {extension, mimeType} =
    type === PNG_FORMAT.mimeType ? PNG_FORMAT : JPEG_FORMAT;
  // The picker's own file names are random identifiers.
  return importFile(uri, `IMG_${index + 1}.${extension}`, mimeType);
}

async function convertResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<PickResult> {
  switch (errorCode) {
    case 'permission':
      return {status: 'denied'};
    case 'camera_unavailable':
      return {status: 'unavailable'};
    case 'others':
      throw new Error(`The image picker failed: errorMessage=${errorMessage}`);
  }
  if (didCancel || !assets?.length) {
    return {status: 'cancelled'};
  }
  return {status: 'picked', files: await Promise.all(assets.map(importPhoto))};
}

export async function takePhoto(): Promise<PickResult> {
  // The picker does not request the permission itself.
  const status = await permissions.request('camera');
  return status === 'granted'
    ? convertResponse(await launchCamera(PHOTO_OPTIONS))
    : {status};
}

/** The system photo pickers run outside the app and need no permission. */
export async function pickPhotos(maxFileCount: number): Promise<PickResult> {
  return convertResponse(
    await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: maxFileCount}),
  );
}
