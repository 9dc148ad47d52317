const plain = (name: string) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** Letter case and spacing make no difference. */
export const sameName = (one: string, other: string) => plain(one) === plain(other);
