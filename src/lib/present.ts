/** Lets a list be written as `[always, allowed && sometimes]`. */
export type Optional<Item> = Item | false | null | undefined | '';

export const present = <Item>(items: readonly Optional<Item>[]) => items.filter((item): item is Item => Boolean(item));

/** Those that are present, as one line: Ring · 22K · 4.5 g */
export const dotted = (parts: readonly unknown[]) => present(parts).join(' · ');
