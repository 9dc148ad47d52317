import type {Fields} from '@core/records';
import {t} from '@/i18n';

const USUAL = ['gold', 'silver', 'watch', 'phone', 'electronics', 'tools', 'vehicle', 'other'] as const;

/** The owner's kinds of goods, or the usual ones until the owner lists any. */
export const categoriesOf = ({categories}: Pick<Fields<'business'>, 'categories'>): string[] =>
  categories.length > 0 ? categories : USUAL.map(name => t(`pledge.category.${name}`));
