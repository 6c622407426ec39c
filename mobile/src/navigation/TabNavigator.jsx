import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// `Badge` is an optional component that takes a `style`.
export const TABS = [
    { name: 'Home', path: '', icon: 'home', component: HomeScreen },
    { name: 'Projects', path: 'projects', icon: 'layers', component: ProjectListScreen },
    { name: 'More', path: 'more', icon: 'menu', component: MoreScreen },
];

export function TabNavigator() {
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={TABS} />}>
            {TABS.map(({ name, component }) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
}
