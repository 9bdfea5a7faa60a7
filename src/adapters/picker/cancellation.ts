import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** The document dialogs report a cancellation as a rejection. */
export async function resolveCancellationToNull<Result>(
  dialog: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
