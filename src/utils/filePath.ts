export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getDirectoryName(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
