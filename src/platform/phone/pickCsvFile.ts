import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { PickedFile } from '../services';

// Android providers also label CSV downloads as plain text or as Excel files.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

export async function pickCsvFile(): Promise<PickedFile | null> {
  try {
    const [{ name, size, uri }] = await pick({ type: CSV_TYPES });
    return { name: name ?? 'CSV file', size, read: async () => (await fetch(uri)).arrayBuffer() };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
