import {applyAttachmentLimits} from './attachmentLimits';

const buildFile = (overrides = {}) => ({
  name: 'Letter.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1000,
  ...overrides,
});

it.each([
  [{sizeBytes: 10 * 1024 * 1024}, undefined],
  [{sizeBytes: 10 * 1024 * 1024 + 1}, 'tooLarge'],
  [{mimeType: 'application/octet-stream'}, undefined],
  [{mimeType: 'video/mp4'}, 'unsupportedType'],
])('gives a file with %j the rejection %s', (overrides, expectedReason) => {
  const {rejections} = applyAttachmentLimits([buildFile(overrides)], 0);

  expect(rejections[0]?.reason).toBe(expectedReason);
});

it('fills the remaining room with the files that are valid', () => {
  const files = [
    buildFile({name: 'Large.pdf', sizeBytes: 12_000_000}),
    buildFile({name: 'Fifth.pdf'}),
    buildFile({name: 'Sixth.pdf'}),
  ];

  expect(applyAttachmentLimits(files, 4)).toEqual({
    accepted: [files[1]],
    rejections: [
      {fileName: 'Large.pdf', reason: 'tooLarge'},
      {fileName: 'Sixth.pdf', reason: 'tooMany'},
    ],
  });
});
