import {relative, resolve} from 'node:path';

const NOT_FOR_PHONES = /^(dev|test|bench|scripts|server)[\\/]/;

/** Of the files that a bundle's source map lists, those that must not reach a phone. */
export function straySources(sources: string[], root: string): string[] {
  const files = sources.map(source => relative(root, resolve(root, source)));
  // If the map came to name files in another way, nothing would match and every bundle would pass.
  if (!files.includes('index.js')) {
    throw new Error('The source map does not list the entry file.');
  }
  return files.filter(file => NOT_FOR_PHONES.test(file));
}
