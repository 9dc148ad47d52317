// Who is who. Two people wrongly joined are worse than one listed twice, who can be merged later.
import {phoneKey} from '../phone';
import {LIMITS} from '../records';
import type {RowReader} from './rowReader';
import {fold} from './sheet';
import type {Person, RegisterCustomer} from './types';

const DETAILS = ['contactPhone', 'relativeName', 'address', 'place', 'idType', 'idNumber'] as const;

export function readPerson(reader: RowReader): Person {
  const [phone = '', secondPhone = ''] = reader.phones('phone');
  return {
    customerNo: reader.reference('customerNo'),
    name: reader.text('name'),
    phone,
    contactPhone: reader.phones('contactPhone')[0] ?? secondPhone,
    relativeName: reader.text('relativeName'),
    address: reader.text('address', LIMITS.paragraph),
    place: reader.text('place'),
    idType: reader.text('idType', 60),
    idNumber: reader.reference('idNumber'),
  };
}

/** A name with its phone or, lacking one, with all else that tells namesakes apart. Also fits a saved customer. */
export function customerKey(person: Omit<Person, 'customerNo'> & {customerNo?: string}, country: string) {
  const number = person.phone || person.contactPhone;
  const marks = person.customerNo
    ? [person.customerNo]
    : [person.idNumber, person.relativeName, person.address, person.place];
  return [fold(person.name), ...(number ? [phoneKey(number, country)] : marks.map(fold))].join('|');
}

export function customerBook(country: string) {
  const customers = new Map<string, RegisterCustomer>();
  const phonesTaken = new Set<string>();

  function open(key: string, {name, phone, contactPhone, relativeName, address, place, idType, idNumber}: Person) {
    const number = phone && phoneKey(phone, country);
    // A phone belongs to one customer: the first to show it. Later ones keep it as a contact number.
    const phones = number && phonesTaken.has(number) ? {phone: '', contactPhone: phone} : {phone, contactPhone};
    phonesTaken.add(number);
    customers.set(key, {
      key,
      name,
      ...phones,
      relativeName,
      address,
      place,
      idType,
      idNumber,
      incomplete: !phones.phone,
    });
  }

  return {
    /** Gives the person's key. */
    add(person: Person) {
      const key = customerKey(person, country);
      const known = customers.get(key);
      if (known) {
        DETAILS.forEach(detail => (known[detail] ||= person[detail]));
      } else {
        open(key, person);
      }
      return key;
    },
    list: () => [...customers.values()],
  };
}
