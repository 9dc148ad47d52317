import {z} from 'zod';
import {isPhoneNumber, phoneDigits} from '@core/phone';
import {field, LANGUAGES, recordRules} from '@core/records';
import type {CustomerDetails} from './actions';

const {shape} = recordRules.customer.schema;

/** An imported customer may stay without a number, or keep the odd one that they came with. */
export const customerForm = (stored?: CustomerDetails) =>
  z
    .object({
      name: shape.name,
      phone: shape.phone.unwrap(),
      sharesPhone: z.boolean(),
      contactPhone: shape.contactPhone.unwrap(),
      address: shape.address,
      idType: shape.idType,
      idNumber: shape.idNumber,
      idPhotoKeys: shape.idPhotoKeys,
      photoKey: shape.photoKey,
      relativeName: shape.relativeName,
      place: shape.place,
      warning: shape.warning,
      language: field.text().transform(chosen => LANGUAGES.find(language => language === chosen) ?? null),
    })
    .refine(
      ({phone, contactPhone}) => (phone + contactPhone).trim() || (stored && !stored.phone && !stored.contactPhone),
      {path: ['phone'], error: 'required'},
    )
    .refine(({phone}) => !phone.trim() || phone === stored?.phone || isPhoneNumber(phone), {
      path: ['phone'],
      error: 'badPhone',
    });

export type CustomerValues = z.input<ReturnType<typeof customerForm>>;
export type CustomerOutput = z.output<ReturnType<typeof customerForm>>;

/** `typed` is a search that found nobody. It starts a new customer's name or number. */
export function startingValues(stored: CustomerDetails | undefined, typed = ''): CustomerValues {
  const isNumber = phoneDigits(typed) !== '';
  return {
    name: stored?.name ?? (isNumber ? '' : typed),
    phone: stored?.phone ?? (isPhoneNumber(typed) ? typed : ''),
    sharesPhone: Boolean(stored?.contactPhone),
    contactPhone: stored?.contactPhone ?? '',
    address: stored?.address ?? '',
    idType: stored?.idType ?? '',
    idNumber: stored?.idNumber ?? '',
    idPhotoKeys: stored?.idPhotoKeys ?? [],
    photoKey: stored?.photoKey ?? null,
    relativeName: stored?.relativeName ?? '',
    place: stored?.place ?? '',
    warning: stored?.warning ?? '',
    language: stored?.language ?? '',
  };
}

/** Only what was changed here is saved, so that another phone's edit of a different field is kept. */
export function changedDetails(values: CustomerOutput, stored?: CustomerDetails): Partial<CustomerDetails> {
  const before: Record<string, unknown> = {...stored};
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => name in shape && JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
}
