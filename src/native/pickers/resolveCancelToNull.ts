import type { errorCodes } from '@react-native-documents/picker';

const CANCELED_CODE: typeof errorCodes.OPERATION_CANCELED = 'OPERATION_CANCELED';

/** The document picker's open and save dialogs reject when the user cancels. */
export async function resolveCancelToNull<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if ((error as { code?: string }).code === CANCELED_CODE) return null;
    throw error;
  }
}
