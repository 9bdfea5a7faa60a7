export const attachments = {
  attach: 'Add a photo or file',
  limits: 'Up to {{count}} files, each at most {{size}}: JPEG, PNG or PDF.',
  full: 'You have added {{count}} files. That is the most for one message.',
  sources: {
    camera: 'Take a photo',
    library: 'Choose from your photos',
    file: 'Choose a file',
  },
  remove: 'Remove {{name}}',
  photo: 'Photo {{name}}',
  problem: {
    rejectedTitle_one: 'This file was not added',
    rejectedTitle_other: 'These files were not added',
    tooLarge: 'This file is too large. You can send files of up to {{size}}.',
    unsupportedType:
      'This type of file cannot be sent. Choose a photo (JPEG, PNG) or a PDF.',
    tooMany:
      'A message holds up to {{count}} files. Send this one in your next message.',
    cameraDenied:
      'Nabij needs your camera to take a photo for the practice. Allow the camera in the settings of your device.',
    filesDenied:
      'Nabij needs access to your photos and files to add one. Allow this in the settings of your device.',
    unavailable: 'This is not available on your device. Choose another way.',
    failed: 'We could not add this. Please try again.',
  },
  viewer: {
    share: 'Share or print',
    save: 'Save a copy',
    saved: 'Copy saved',
    exportFailed: 'That did not work. Please try again.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomLevel: '{{percentage}}%',
    maxZoom: 'This is the largest size.',
    minZoom: 'The whole photo is shown.',
    pageCount_one: '1 page',
    pageCount_other: '{{count}} pages',
    loadFailed: 'We could not open this file',
    unreadableTitle: 'This file cannot be shown here',
    unreadableMessage:
      'It may be protected with a password. You can save a copy and open it in another app.',
  },
  errors: {
    attachment_unavailable: 'A file has to be sent again. Please try again.',
    image_too_large: 'This photo is too large to send. Choose a smaller one.',
    file_damaged:
      'This file is damaged and cannot be sent. Choose another one.',
  },
} as const;
