import type { DocumentPickerOptions } from '@react-native-documents/picker';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { copyFailure } from './copyFailure';

async function copyOf(uri: string): Promise<string> {
  // Each call gets a folder of its own. The real name could hold a slash.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw copyFailure(copy.copyError);
  }
  return copy.localUri;
}

// On iOS `open` yields the original, which keepLocalCopy would move. On Android
// the photo picker takes `import` over, and hides other files.
const safeMode = (): DocumentPickerOptions =>
  Platform.OS === 'android' ? { mode: 'open' } : { mode: 'import' };

export async function pickFiles() {
  try {
    const documents = await pick({
      ...safeMode(),
      type: types.images,
      allowMultiSelection: true,
    });
    return documents.map(({ name, uri }) => ({
      name,
      localCopy: () => copyOf(uri),
    }));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}
