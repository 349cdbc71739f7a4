// Replaces expo-notifications, which jest-expo's Android preset cannot load.
export { PermissionStatus } from 'expo';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
