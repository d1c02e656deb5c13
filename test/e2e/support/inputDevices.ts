import { expect, type Locator } from '@playwright/test';

export interface InputDevice {
  press: (control: Locator) => Promise<void>;
  enterText: (input: Locator, value: string) => Promise<void>;
}

const MAX_KEY_PRESSES = 80;

async function focusByKeyboard(control: Locator) {
  await expect(control).toBeEnabled();
  const key = (await control.getAttribute('role')) === 'menuitem' ? 'ArrowDown' : 'Tab';
  for (let pressCount = 0; pressCount < MAX_KEY_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} was not focused after ${MAX_KEY_PRESSES} presses of ${key}`);
}

export const TOUCHSCREEN: InputDevice = {
  press: (control) => control.tap(),
  enterText: (input, value) => input.fill(value),
};

export const KEYBOARD: InputDevice = {
  press: async (control) => {
    await focusByKeyboard(control);
    await control.page().keyboard.press('Enter');
  },
  enterText: async (input, value) => {
    await focusByKeyboard(input);
    await input.page().keyboard.press('ControlOrMeta+A');
    await input.page().keyboard.insertText(value);
  },
};
