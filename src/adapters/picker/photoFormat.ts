export const MAX_DIMENSION_PX = 3072;
export const JPEG_QUALITY = 0.8;
export const JPEG_FORMAT = {extension: 'jpg', mimeType: 'image/jpeg'};
