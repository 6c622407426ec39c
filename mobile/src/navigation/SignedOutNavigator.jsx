import { authRoutes } from '../screens/auth/routes';
import { StackContainer } from './StackContainer';

export function SignedOutNavigator() {
    return <StackContainer routes={authRoutes} />;
}
