import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../constants/theme';

const Stack = createStackNavigator();

/** A stack of `routes`, each `{ name, component }`. Covered screens stay attached, and keep their scroll offset. */
export function StackContainer({ routes, ...containerProps }) {
    const animation = useReducedMotion() ? 'none' : 'default';
    return (
        <NavigationContainer {...containerProps}>
            <BottomSheetModalProvider>
                <Stack.Navigator
                    screenOptions={{
                        headerShown: false,
                        cardStyle: styles.card,
                        animation,
                        detachPreviousScreen: false,
                    }}
                >
                    {routes.map(({ name, component }) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, backgroundColor: colors.page },
});
