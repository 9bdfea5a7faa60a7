import type {LocalFile} from '../../src/types/adapters';

const blobsByUri = new Map<string, Blob>();

export function createTemporaryFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return {
    uri,
    name,
    mimeType: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

export function getTemporaryBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`No temporary file has uri=${uri}`);
  }
  return blob;
}

export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export function clearTemporaryFiles(): void {
  [...blobsByUri.keys()].forEach(removeTemporaryFile);
}
