// A phone that is set up starts without these screens, and without the forms, sheets and animation that they bring.
import {lazy} from 'react';

export const SignInScreen = lazy(async () => ({default: (await import('./SignInScreen')).SignInScreen}));
export const SetUpScreen = lazy(async () => ({default: (await import('./SetUpScreen')).SetUpScreen}));
export const ForgotPinScreen = lazy(async () => ({default: (await import('./ForgotPinScreen')).ForgotPinScreen}));
