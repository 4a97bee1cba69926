import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';

/** Tells this phone from one whose backup it was restored from. It never leaves the device. */
export async function deviceId(): Promise<string | undefined> {
  const id = Platform.OS === 'ios' ? await getIosIdForVendorAsync() : getAndroidId();
  if (!id) throw new Error('An iPhone gives its id only once it has been unlocked');
  return id;
}
