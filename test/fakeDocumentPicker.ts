/** @react-native-documents/picker with its iOS type identifiers, for `jest.mock`. */
export const fakeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {
    pdf: 'com.adobe.pdf',
    csv: 'public.comma-separated-values-text',
    plainText: 'public.plain-text',
    xls: 'com.microsoft.excel.xls',
  },
};
