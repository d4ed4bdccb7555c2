/** The content of each file, by path. */
export const storedFiles = new Map<string, string>();

function listPaths(root: string): string[] {
  return [...storedFiles.keys()].filter(
    path => path === root || path.startsWith(`${root}/`),
  );
}

/** An in-memory `fs` of react-native-blob-util. It rejects what either system rejects. */
export const fs = {
  dirs: { CacheDir: '/cache' },
  exists: async (path: string): Promise<boolean> => listPaths(path).length > 0,
  mkdir: async (): Promise<void> => undefined,
  writeFile: async (path: string, content: string): Promise<void> => {
    storedFiles.set(path, content);
  },
  unlink: async (root: string): Promise<void> => {
    const paths = listPaths(root);
    if (paths.length === 0) {
      throw new Error(`unlink: ${root} does not exist`);
    }
    paths.forEach(path => storedFiles.delete(path));
  },
  mv: async (sourcePath: string, targetPath: string): Promise<void> => {
    const content = storedFiles.get(sourcePath);
    if (content === undefined || storedFiles.has(targetPath)) {
      throw new Error(`mv: cannot move ${sourcePath} to ${targetPath}`);
    }
    storedFiles.delete(sourcePath);
    storedFiles.set(targetPath, content);
  },
};
