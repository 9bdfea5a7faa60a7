import type {LocalFile} from '../../types/adapters';
import {
  allocatePath,
  describeFile,
  getPath,
  removeParentDirectory,
  TEMPORARY_DIRECTORY,
} from '../files/fileSystem';
import ImageConverter from '../specs/NativeImageConverter';
import {JPEG_FORMAT, JPEG_QUALITY, MAX_DIMENSION_PX} from './photoFormat';

export const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];

/**
 * Replaces a HEIC file with a JPEG copy. Any other file is returned unchanged, and so is one that
 * the system cannot decode, which the caller then refuses by its type.
 */
export async function convertHeicToJpeg(file: LocalFile): Promise<LocalFile> {
  if (!HEIC_MIME_TYPES.includes(file.mimeType)) {
    return file;
  }
  const name = `${file.name.replace(/\.hei[cf]$/i, '')}.${JPEG_FORMAT.extension}`;
  const sourcePath = getPath(file);
  const targetPath = await allocatePath(TEMPORARY_DIRECTORY, name);
  try {
    await ImageConverter.convertToJpeg(
      sourcePath,
      targetPath,
      MAX_DIMENSION_PX,
      JPEG_QUALITY,
    );
  } catch {
    await removeParentDirectory(targetPath);
    return file;
  }
  await removeParentDirectory(sourcePath);
  return describeFile(targetPath, name, JPEG_FORMAT.mimeType);
}
