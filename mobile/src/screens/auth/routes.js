import { ActivationScreen } from './ActivationScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const authRoutes = [
    { name: 'SignIn', component: SignInScreen },
    { name: 'Activation', component: ActivationScreen },
    { name: 'ForgotPassword', component: ForgotPasswordScreen },
];
