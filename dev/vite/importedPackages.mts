import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

const PACKAGE_IMPORT = /(?:^(?:import|export) (?!type )(?:[^';]*? from )?|import\()'(?!\.|@\/|@core\/)([^']+)'/gm;

function sourceFiles(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path, {recursive: true, encoding: 'utf8'})
    .filter(name => /\.tsx?$/.test(name))
    .map(name => join(path, name));
}

/** The packages that the given files and folders import. */
export function importedPackages(project: string, paths: string[]): string[] {
  const names = paths
    .flatMap(path => sourceFiles(join(project, path)))
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(PACKAGE_IMPORT)].flatMap(match => match[1] ?? []));
  return [...new Set([...names, 'react/jsx-runtime', 'react/jsx-dev-runtime'])].sort();
}
