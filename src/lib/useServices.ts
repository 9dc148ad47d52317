import type {Services} from '@/services';
import {requiredContext} from './requiredContext';

export const [ServicesProvider, useServices] = requiredContext<Services>('services');
