import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices } from './createTestServices';

/** Launches the whole app and returns its services. */
export async function renderApp(services?) {
  const appServices = services ?? (await createTestServices());
  await renderAsync(<App services={appServices} />);
  await act(async () => undefined);
  return appServices;
}

/** Force-quits the app and launches it again on the same database. */
export async function relaunchApp(services) {
  await screen.unmountAsync();
  await renderApp(services);
}

async function pressElement(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export const pressButton = (name) => pressElement('button', name);

/** Presses a button of the open sheet whose name is also on the screen behind it. */
export async function pressSheetButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

export const selectOption = (name) => pressElement('radio', name);

/** Returns the text input with this label, which a button or option may share. */
export function getInput(label) {
  const input = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  if (!input) throw new Error(`No text input has the label "${label}"`);
  return input;
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(getInput(label), text));
}

/** Enters each value of `{ label: text }`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

export function openCalculator(name) {
  return pressButton(new RegExp(`^${name},`));
}

/** Opens a calculator from Home and calculates its example. */
export async function calculateExample(name) {
  await openCalculator(name);
  await pressButton('Fill in an example');
  await pressButton('Calculate');
}
