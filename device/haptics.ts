import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '@/services';

export const haptics: Haptics = {
  success: () => trigger('notificationSuccess'),
  failure: () => trigger('notificationError'),
};
