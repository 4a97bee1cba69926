import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

/** Opens a written message for the user to send. False on a device that has no messaging, such as some tablets. */
export async function composeMessage(numbers: string[], text: string): Promise<boolean> {
  try {
    if (!(await isAvailableAsync())) return false;
    await sendSMSAsync(numbers, text);
    return true;
  } catch {
    return false;
  }
}
