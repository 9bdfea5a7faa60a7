/** An in-memory react-native-blob-util, for `jest.mock`. Maps each path to its content. */
export const fileContents = new Map<string, string>();

function readFile(path: string): string {
  const content = fileContents.get(path);
  if (content === undefined) {
    throw new Error(`No file at path=${path}`);
  }
  return content;
}

function findPaths(path: string): string[] {
  return [...fileContents.keys()].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

const fetch = jest.fn();

export const fakeBlobUtil = {
  fetch,
  config: jest.fn((_options: {path: string}) => ({fetch})),
  wrap: (path: string) => `wrapped:${path}`,
  android: {actionViewIntent: jest.fn()},
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    mkdir: async () => undefined,
    exists: async (path: string) => findPaths(path).length > 0,
    ls: async (path: string) =>
      findPaths(path).map(child => child.slice(path.length + 1).split('/')[0]),
    stat: async (path: string) => ({size: readFile(path).length}),
    readFile: async (path: string) => readFile(path),
    cp: async (source: string, target: string) =>
      fileContents.set(target, readFile(source)),
    async mv(source: string, target: string) {
      fileContents.set(target, readFile(source));
      fileContents.delete(source);
    },
    unlink: async (path: string) =>
      findPaths(path).forEach(child => fileContents.delete(child)),
  },
};
