import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

export const nullIfCancelled = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};
