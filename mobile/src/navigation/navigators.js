import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();
export const Tabs = createBottomTabNavigator();
