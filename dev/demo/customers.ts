import type {CustomerInput} from '@/features/customers/actions';
import {byTurn} from './diary';

const GIVEN_NAMES = `Anitha Suresh Kavya Imran Deepa Mohan Salma Vikram Geetha Thomas Pooja Harish Nirmala Bhaskar
  Chitra Dinesh Esther Faisal Jyothi Karthik Latha Naveen Padma Rajesh Revathi Senthil Uma Venkat Yamini Ashok Bindu
  Ganesh Hema Irfan Kamala Manoj Nisha Prabhu Radha Sunil Tara`.split(/\s+/);
const FAMILY_NAMES = 'Raman Gowda Shetty Basha Verma Naidu Mathew Yadav Reddy Joshi Nair'.split(' ');
const FATHERS = ['Gopal', 'Anand', 'Prakash', 'Shankar', 'Babu'];
const STREETS = ['Weavers Lane', 'Tank Road', 'Old Post Office Street', 'Mill Road', 'School Street', 'Fort Lane'];
const PLACES = ['Kaveripuram', 'Malligai Nagar', 'Hosahalli', 'Pudur', 'Station Colony'];

export const CUSTOMER_COUNT = 48;

export function inventCustomer(turn: number, idPhotoKey: string | undefined): CustomerInput {
  const family = byTurn(FAMILY_NAMES, turn);
  return {
    name: `${byTurn(GIVEN_NAMES, turn)} ${family}`,
    // No Indian mobile number starts with 5.
    phone: `55500${10_000 + turn * 1373}`,
    address: `${3 + ((turn * 17) % 90)}, ${byTurn(STREETS, turn)}`,
    place: byTurn(PLACES, turn),
    relativeName: `${byTurn(FATHERS, turn * 2)} ${family}`,
    idType: byTurn(['Voter ID', 'Driving licence', 'Passport'], turn),
    idNumber: `DEMO${400_000 + turn * 7919}`,
    idPhotoKeys: idPhotoKey ? [idPhotoKey] : [],
    language: ['Verma', 'Yadav'].includes(family) ? 'hi' : null,
    warning: turn === 17 ? 'Once brought a plated chain. Test every piece.' : '',
  };
}
