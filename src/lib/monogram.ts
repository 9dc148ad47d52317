// A letter with the marks that sit on it.
const LETTER = /[\p{L}\p{N}]\p{M}*/u;
const hasCase = (letter: string) => letter.toLowerCase() !== letter.toUpperCase();

/** Two capitals. A script without capitals gives one bare letter, since two would join up or read as a word. */
export function monogram(name: string) {
  const [first = '', second = ''] = name.split(/\s+/).flatMap(word => LETTER.exec(word)?.[0] ?? []);
  return hasCase(first) ? (first + (hasCase(second) ? second : '')).toUpperCase() : ([...first][0] ?? '');
}
