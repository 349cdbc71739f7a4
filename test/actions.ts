import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

import { toInstant, type LocalDate, type LocalTime } from '@/domain/dates';

import { TODAY } from './factories';
import { PICKER_TEST_ID } from './fakeServices';
import { advanceTime, flushUpdates } from './renderApp';

type Name = string | RegExp;

export async function pressControl(role: Role, name: Name): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Delivers both presses before the first one's work has finished, as on a busy JS thread. */
export async function doublePressButton(name: Name): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

/** Waits as long as a user takes to read the toast. */
export async function pressUndo(): Promise<void> {
  await advanceTime(1000);
  await pressButton('Undo');
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function confirmPicker(instant: Date): Promise<void> {
  fireEvent(screen.getByTestId(PICKER_TEST_ID), 'confirm', instant);
  await flushUpdates();
}

/** Confirms `date` in the open date picker. */
export function pickDate(date: LocalDate): Promise<void> {
  return confirmPicker(toInstant(date));
}

/** Confirms `time` in the open time picker. */
export function pickTime(time: LocalTime): Promise<void> {
  return confirmPicker(toInstant(TODAY, time));
}

/** Sets both dates of the open range sheet. */
export async function pickDateRange(from: LocalDate, to: LocalDate): Promise<void> {
  await pressButton('From');
  await pickDate(from);
  await pressButton('To');
  await pickDate(to);
}

export function failNextStorageWrite(): void {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}
