import { t } from '@lingui/core/macro';
import { isAdmin, isOwner } from '@team-attendance/rules';
import { lazy } from 'react';

import HomeScreen from '../screens/member/HomeScreen';

const everyone = () => true;
const isActive = (member) => member.active;
const isDeactivated = (member) => !member.active;

const DayScreen = lazy(() => import('../screens/member/DayScreen'));
const HistoryScreen = lazy(() => import('../screens/member/HistoryScreen'));
const JoinTeamScreen = lazy(() => import('../screens/entry/JoinTeamScreen'));

export const drawerGroups = () => ({
  work: t`Work`,
  reports: t`Reports`,
  manage: t`Manage`,
  settings: t`Settings`,
});

/**
 * Every screen of a member of a team.
 *
 * - `who(member)` says who has it, and `needs` names a team switch that must be on.
 * - `tab` is its place in the tab bar: History -2, Team -1, Home 0, Today 1, Invites 2.
 * - `group` lists it in that part of the drawer. With no `tab` or `group`, only another screen opens it.
 * - `icon` is an Ionicons name that also has an `-outline` form. `tabTitle` is a shorter title.
 */
// prettier-ignore
const SCREENS = [
  { name: 'Home', title: () => t`Home`, icon: 'home', tab: 0, who: everyone, Body: HomeScreen },
  { name: 'History', title: () => t`My history`, tabTitle: () => t`History`, icon: 'calendar', tab: -2, who: everyone, Body: HistoryScreen },
  { name: 'Team', title: () => t`Team board`, tabTitle: () => t`Team`, icon: 'people', tab: -1, who: isAdmin, Body: lazy(() => import('../screens/admin/TeamBoardScreen')) },
  { name: 'Today', title: () => t`Today`, icon: 'today', tab: 1, who: everyone, Body: DayScreen },
  { name: 'Day', title: () => t`Day detail`, who: everyone, Body: DayScreen },
  { name: 'MemberHistory', title: () => t`History`, who: isAdmin, Body: HistoryScreen },
  { name: 'Correction', title: () => t`Correct punches`, who: isActive, Body: lazy(() => import('../screens/admin/CorrectionScreen')) },
  { name: 'PunchMap', title: () => t`Punch map`, icon: 'map', group: 'work', who: isActive, needs: 'locationEnabled', Body: lazy(() => import('../screens/member/PunchMapScreen')) },
  { name: 'Review', title: () => t`Needs review`, icon: 'flag', group: 'reports', who: isAdmin, Body: lazy(() => import('../screens/admin/ReviewScreen')) },
  { name: 'Payroll', title: () => t`Payroll`, icon: 'wallet', group: 'reports', who: isAdmin, Body: lazy(() => import('../screens/admin/PayRunsScreen')) },
  { name: 'SiteTime', title: () => t`Time by site`, icon: 'bar-chart', group: 'reports', who: isAdmin, Body: lazy(() => import('../screens/admin/SiteTimeScreen')) },
  { name: 'Export', title: () => t`Export`, icon: 'download', group: 'reports', who: isAdmin, Body: lazy(() => import('../screens/admin/ExportScreen')) },
  { name: 'Schedule', title: () => t`Schedule`, icon: 'calendar-number', group: 'work', who: isActive, needs: 'scheduleEnabled', Body: lazy(() => import('../screens/member/ScheduleScreen')) },

  { name: 'Invites', title: () => t`Invites`, tabTitle: () => t({ message: 'Invites', context: 'tab, 9 letters at most' }), icon: 'person-add', tab: 2, who: isAdmin, Body: lazy(() => import('../screens/admin/InvitesScreen')) },

  { name: 'Sites', title: () => t`Sites`, icon: 'location', group: 'manage', who: isAdmin, Body: lazy(() => import('../screens/admin/SitesScreen')) },
  { name: 'Vehicles', title: () => t`Vehicles`, icon: 'car', group: 'manage', who: isAdmin, Body: lazy(() => import('../screens/admin/VehiclesScreen')) },
  { name: 'Members', title: () => t`Members`, icon: 'people', group: 'manage', who: isAdmin, Body: lazy(() => import('../screens/admin/MembersScreen')) },

  { name: 'TeamSettings', title: () => t`Team settings`, icon: 'settings', group: 'settings', who: isOwner, Body: lazy(() => import('../screens/admin/TeamSettingsScreen')) },
  { name: 'Notifications', title: () => t`Notifications`, icon: 'notifications', group: 'settings', who: isAdmin, Body: lazy(() => import('../screens/admin/NotificationsScreen')) },
  { name: 'Account', title: () => t`Account`, icon: 'person-circle', group: 'settings', who: everyone, Body: lazy(() => import('../screens/member/AccountScreen')) },
  { name: 'JoinTeam', title: () => t`Join another team`, icon: 'enter', group: 'settings', who: isDeactivated, Body: JoinTeamScreen },
  { name: 'JoinTeam', title: () => t`Join another team`, who: isActive, Body: JoinTeamScreen },
];

export const screensFor = (member, org) =>
  SCREENS.filter(({ who, needs }) => who(member) && (!needs || org[needs]));

export const isTab = (screen) => screen.tab !== undefined;
