import {fromByteArray, toByteArray} from 'base64-js';

const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

// Android parses the path of a read or write as a URL.
const parseAsUrlPath = path => decodeURIComponent(path.split(/[?#]/)[0]);

/**
 * react-native-fs over a Map. Where the platforms differ, it has the stricter
 * behaviour. `files` maps each path to its bytes.
 */
export const createFakeFileSystem = () => {
  const files = new Map();
  const directories = new Set(['/app/cache', '/app/documents']);

  const hasPath = path => files.has(path) || directories.has(path);

  const assertPathExists = path => {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  };

  return {
    files,
    directories,
    CachesDirectoryPath: '/app/cache',
    DocumentDirectoryPath: '/app/documents',

    exists: async path => hasPath(path),
    mkdir: jest.fn(async path => {
      directories.add(path);
    }),
    readDir: async directory =>
      [...directories, ...files.keys()]
        .filter(path => getParentDirectory(path) === directory)
        .map(path => ({path, name: path.slice(directory.length + 1)})),
    stat: async path => {
      assertPathExists(path);
      return {size: files.get(path).length};
    },
    readFile: jest.fn(async path => {
      assertPathExists(parseAsUrlPath(path));
      return fromByteArray(files.get(parseAsUrlPath(path)));
    }),
    writeFile: jest.fn(async (path, base64) => {
      assertPathExists(getParentDirectory(path));
      files.set(parseAsUrlPath(path), toByteArray(base64));
    }),
    moveFile: async (sourcePath, targetPath) => {
      assertPathExists(sourcePath);
      if (hasPath(targetPath)) {
        throw new Error(`an item with the same name exists: '${targetPath}'`);
      }
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    unlink: async root => {
      assertPathExists(root);
      [...directories, ...files.keys()]
        .filter(path => path === root || path.startsWith(`${root}/`))
        .forEach(path => {
          files.delete(path);
          directories.delete(path);
        });
    },
  };
};
