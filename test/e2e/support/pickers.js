import { pressButton, pressDialogButton } from './phone.js';

export async function pickOption(phone, buttonName, optionName) {
  await pressButton(phone, buttonName);
  await phone.getByRole('radio', { name: optionName, exact: true }).click();
}

export function getDateInNextMonth(dayOfMonth) {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth() + 1, dayOfMonth, 12);
}

/** `date` must be in the month after the one that the calendar opens on. */
export async function pickDate(phone, buttonName, date) {
  await pressButton(phone, buttonName);
  await pressDialogButton(phone, 'Next');
  await phone
    .getByTestId(
      `react-native-paper-dates-day-${date.getFullYear()}-${date.getMonth()}-${date.getDate()}`,
    )
    .click();
  await pressDialogButton(phone, 'Done');
}

export async function pickTime(phone, buttonName, optionNames) {
  await pressButton(phone, buttonName);
  for (const name of optionNames) {
    await phone.getByRole('radio', { name, exact: true }).click();
  }
  await pressDialogButton(phone, 'Done');
}

export async function selectMenuItem(phone, name) {
  await pressButton(phone, 'More options');
  await pressDialogButton(phone, name);
}
