import {requireNativeModule} from 'expo';
import type {Uptime} from '@/services';

// `performance.now()` stands still while the phone sleeps. This is the app's own module, in `modules/uptime`.
export const uptime = requireNativeModule<Uptime>('Uptime');
