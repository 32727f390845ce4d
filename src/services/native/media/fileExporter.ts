import { saveDocuments } from '@react-native-documents/picker';
import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { AppError } from '../../../../common/errors';
import type { FileExporter } from '../../device/media';
import { isCancellation } from './pickers';

export const nativeFileExporter: FileExporter = {
  async open({ mimeType, name, uri }) {
    try {
      await viewDocument({ uri, mimeType, headerTitle: name });
    } catch (error) {
      const hasNoViewer =
        isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      throw hasNoViewer ? new AppError('NO_FILE_VIEWER') : error;
    }
  },
  async share({ mimeType, uri }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async save({ mimeType, name, uri }) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [uri],
        mimeType,
        fileName: name,
        copy: true,
      });
      if (result.error) {
        throw new Error('saveDocuments could not write the file');
      }
      return true;
    } catch (error) {
      if (isCancellation(error)) {
        return false;
      }
      throw error;
    }
  },
};
