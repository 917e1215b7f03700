import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { createStackNavigator } from '@react-navigation/stack';

export const Drawer = createDrawerNavigator();
export const Stack = createStackNavigator();
export const Tabs = createBottomTabNavigator();
