/** The last four characters of an ID number, and never more than half of it. Its length is hidden too. */
export function maskId(idNumber: string) {
  const characters = [...idNumber.replace(/[\s-]/g, '')];
  const shown = Math.min(4, Math.floor(characters.length / 2));
  return characters.length === 0 ? '' : `•••• ${characters.slice(characters.length - shown).join('')}`.trim();
}
