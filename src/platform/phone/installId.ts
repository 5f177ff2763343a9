import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getFirstInstallTime, getUniqueId } from 'react-native-device-info';

/** A hash, so that the device id never leaves the phone and a reinstall changes the result. */
export async function getInstallId(): Promise<string> {
  const [deviceId, installTime] = await Promise.all([getUniqueId(), getFirstInstallTime()]);
  return bytesToHex(sha256(utf8ToBytes(`${deviceId}:${installTime}`)));
}
