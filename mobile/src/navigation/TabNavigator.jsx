import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatListScreen } from '../screens/chatList/ChatListScreen';
import { UnreadChatBadge } from '../screens/chatList/UnreadChatBadge';
import { FormsScreen } from '../screens/forms/FormsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { TimeScreen } from '../screens/time/TimeScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// `Badge` is an optional component that takes a `style`.
export const TABS = [
    { name: 'Home', path: '', icon: 'home', component: HomeScreen },
    { name: 'Projects', path: 'projects', icon: 'layers', component: ProjectListScreen },
    { name: 'Chat', path: 'chat', icon: 'message-circle', component: ChatListScreen, Badge: UnreadChatBadge },
    { name: 'Time', path: 'time', icon: 'clock', component: TimeScreen },
    { name: 'Forms', path: 'forms', icon: 'clipboard', component: FormsScreen },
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
