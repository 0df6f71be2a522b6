import {Alert} from 'react-native';

import {
  getExportDirectory,
  replaceFile,
} from '../../src/adapters/files/fileSystem';
import {SAMPLE_FIRMWARE_FILES} from '../samplePackages';
import {SAMPLE_PROJECT_FILES} from '../sampleProjects';

/**
 * Saves sample files through the system's "Save as" dialog, so that the real
 * document picker can open them.
 *
 * @returns {import('./controlGroups').Control}
 */
export const createSampleFileControl = ({DocumentPicker, FileSystem}) => {
  const saveFile = async ({name, createBytes}) => {
    try {
      const path = await replaceFile(FileSystem, {
        directory: getExportDirectory(FileSystem),
        name,
        bytes: createBytes(),
      });
      const [result] = await DocumentPicker.saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType: 'application/octet-stream',
        copy: true,
      });
      if (result.error) {
        throw new Error(result.error);
      }
    } catch (error) {
      if (error.code !== DocumentPicker.errorCodes.OPERATION_CANCELED) {
        Alert.alert(`${name} was not saved`, error.message);
      }
    }
  };

  return {
    label: 'Save a sample',
    hint: 'Save a file on the phone, then choose it in the app.',
    options: [...SAMPLE_FIRMWARE_FILES, ...SAMPLE_PROJECT_FILES].map(file => ({
      label: file.name,
      onPress: () => saveFile(file),
    })),
  };
};
