import {z} from 'zod';
import * as field from './fields';
import {recordRule} from './rule';

interface IdProof {
  idNumber: string;
  idPhotoKeys: string[];
}

/** Anyone may add an ID. Changing one, or taking it off the record, needs the right to see it. */
export const removesId = (before: IdProof, after: IdProof) =>
  (before.idNumber !== '' && after.idNumber !== before.idNumber) ||
  before.idPhotoKeys.some(key => !after.idPhotoKeys.includes(key));

export const customer = recordRule({
  schema: z
    .object({
      name: field.requiredText(),
      phone: field.optionalText(32),
      /** A number shared on purpose, such as a relative's. */
      contactPhone: field.optionalText(32),
      address: field.optionalText(field.LIMITS.paragraph),
      idType: field.optionalText(60),
      idNumber: field.optionalText(60),
      idPhotoKeys: z.array(field.photoKey).max(field.LIMITS.idPhotos, 'tooMany').default([]),
      photoKey: field.optional(field.photoKey),
      relativeName: field.optionalText(),
      place: field.optionalText(),
      warning: field.optionalText(field.LIMITS.paragraph),
      language: field.optional(field.language),
      createdAt: field.optional(field.instant),
      createdBy: field.optional(field.id),
      /** The branch that registered them, and its day. */
      createdIn: field.optional(field.id),
      createdOn: field.optional(field.day),
      importBatchId: field.optional(field.id),
      /** Set by the server, when another customer already had this phone number. */
      duplicateOf: field.optional(field.id),
      mergedInto: field.optional(field.id),
    })
    .refine(person => Boolean(person.phone.trim() || person.contactPhone.trim() || person.importBatchId), {
      path: ['phone'],
      error: 'required',
    }),
  heldBy: 'business',
  editable: 'all',
  deletable: true,
  needs: (person, {previous}) => [
    // A merge is never undone, so an edit from a phone that has not heard of it asks for nothing.
    person.mergedInto !== null && !previous?.mergedInto && 'mergeCustomers',
    previous !== null && removesId(previous, person) && 'idPhotos',
  ],
});
