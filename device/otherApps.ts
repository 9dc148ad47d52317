import {Linking, Platform} from 'react-native';
import type {OtherApps} from '@/services';

const SMS_BODY = Platform.OS === 'ios' ? '&body=' : '?body=';

const dialable = (phone: string) => phone.replace(/[^\d+]/g, '');

export const otherApps: OtherApps = {
  call: phone => Linking.openURL(`tel:${dialable(phone)}`),
  sms: (phone, message) => Linking.openURL(`sms:${dialable(phone)}${SMS_BODY}${encodeURIComponent(message)}`),
  // Not wa.me, which would hand the message to a web page on a phone without WhatsApp.
  whatsApp: (phone, message) =>
    Linking.openURL(`whatsapp://send?phone=${dialable(phone)}&text=${encodeURIComponent(message)}`),
  settings: () => Linking.openSettings(),
};
