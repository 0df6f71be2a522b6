import {strFromU8} from 'fflate';

import {AppError} from '../domain/appError';
import {remapIds} from '../domain/project';
import {setDevices} from '../domain/projectEdits';
import {
  isWithinProjectSizeLimit,
  parseProjectDocument,
  serializeProjectData,
  toProjectDocument,
} from '../domain/projectValidation';

const BYTE_ORDER_MARK = /^\uFEFF/;

/** Indented for reading and diffing, unless that would exceed the import limit. */
export const formatProjectFile = projectData => {
  const text = `${JSON.stringify(toProjectDocument(projectData), null, 2)}\n`;
  return isWithinProjectSizeLimit(text)
    ? text
    : serializeProjectData(projectData);
};

// decodeURIComponent is Hermes's only strict UTF-8 decoder. fflate's would turn
// the umlauts of a Windows-1252 file into other characters without an error.
const decodeText = bytes => {
  try {
    return decodeURIComponent(escape(strFromU8(bytes, true)));
  } catch {
    throw new AppError('projectFileNotUtf8', 'invalid UTF-8');
  }
};

const parseJson = text => {
  if (text.trim() === '') {
    throw new AppError('projectFileEmpty', 'no content');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('projectFileNotJson', 'invalid JSON', {
      detail: error.message,
    });
  }
};

/** Adds the path of each key that validation removed; "[]" stands for any index. */
const collectUnknownFields = (input, known, prefix, paths) => {
  for (const key of Object.keys(input)) {
    const value = known[key];
    if (!Object.hasOwn(known, key)) {
      paths.add(prefix + key);
    } else if (Array.isArray(value)) {
      const itemPrefix = `${prefix}${key}[].`;
      value.forEach((item, index) =>
        collectUnknownFields(input[key][index], item, itemPrefix, paths),
      );
    } else if (typeof value === 'object' && value !== null) {
      collectUnknownFields(input[key], value, `${prefix}${key}.`, paths);
    }
  }
  return paths;
};

/**
 * This app names each record's device and appends in signing order, which holds
 * even if a phone's clock was wrong. Another tool's records can be in any order.
 */
const sortRecords = records =>
  records.some(record => record.deviceConfigId !== null)
    ? records
    : [...records].sort(
        (first, second) =>
          Date.parse(first.signedAt) - Date.parse(second.signedAt),
      );

/**
 * Reads an exported project as a new project: every id is replaced, everything
 * else is kept.
 *
 * @param {Uint8Array} bytes
 * @returns {{projectData: import('../domain/projectSchema').ProjectData,
 *   unknownFields: string[]}}
 * @throws {AppError} Names the cause.
 */
export const parseProjectFile = bytes => {
  const document = parseJson(decodeText(bytes).replace(BYTE_ORDER_MARK, ''));
  const validData = parseProjectDocument(document);
  const unknownFields = [
    ...collectUnknownFields(
      document,
      toProjectDocument(validData),
      '',
      new Set(),
    ),
  ];
  const sortedDevices = [...validData.devices].sort(
    (first, second) => first.sortIndex - second.sortIndex,
  );
  return {
    projectData: remapIds({
      ...setDevices(validData, sortedDevices),
      commissioning: sortRecords(validData.commissioning),
    }),
    unknownFields,
  };
};
