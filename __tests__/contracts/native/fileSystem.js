import { createEmitterMethods } from './platform';

export const CACHE_DIRECTORY = '/app/cache';

/** RNFSManager, which exchanges base64 and takes paths without decoding them. */
export function createNativeFileSystem() {
  const bytesByPath = new Map();
  const optionsByDirectory = new Map();
  const readPaths = [];

  function getBytes(path) {
    if (!bytesByPath.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return bytesByPath.get(path);
  }

  function setBytes(path, bytes) {
    if (!optionsByDirectory.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    bytesByPath.set(path, bytes);
  }

  const hasPath = path => bytesByPath.has(path) || optionsByDirectory.has(path);
  const listFiles = directory =>
    [...bytesByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  const module = {
    ...createEmitterMethods(),
    RNFSDocumentDirectoryPath: '/app/documents',
    RNFSCachesDirectoryPath: CACHE_DIRECTORY,
    mkdir: async (path, options) => optionsByDirectory.set(path, options),
    exists: async path => hasPath(path),
    stat: async path => ({ size: getBytes(path).length }),
    copyFile: async (source, target) => setBytes(target, getBytes(source)),
    writeFile: async (path, base64) =>
      setBytes(path, Buffer.from(base64, 'base64')),
    appendFile: async (path, base64) =>
      setBytes(
        path,
        Buffer.concat([getBytes(path), Buffer.from(base64, 'base64')]),
      ),

    async readFile(path) {
      readPaths.push(path);
      return getBytes(path).toString('base64');
    },

    async unlink(path) {
      if (!hasPath(path)) {
        throw new Error(`ENOENT: no such file or directory, open '${path}'`);
      }
      [path, ...listFiles(path)].forEach(file => bytesByPath.delete(file));
      optionsByDirectory.delete(path);
    },
  };

  return { module, bytesByPath, optionsByDirectory, readPaths, listFiles };
}
