import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Appearance } from '@/theme/appearanceStore';

import type { Billing } from './billing';

export interface SharedFile {
  name: string;
  mimeType: string;
  contents: string;
}

export interface PickedFile {
  name: string;
  /** In bytes; null when the file's provider does not report it. */
  size: number | null;
  /** The bytes stay undecoded, so that the server can refuse a file that is not UTF-8. */
  read(): Promise<ArrayBuffer>;
}

/**
 * Mount the picker to open it, and unmount it on `onDismiss`. Android shows a dialog, which is
 * dismissed after a choice too; iOS draws a calendar in place, which stays until it is unmounted.
 * Dates are calendar dates as YYYY-MM-DD.
 */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

/** Everything that differs between a release, a development build, the preview and the tests. */
export interface PlatformServices {
  apiBaseUrl: string;
  privacyPolicyUrl: string;
  appVersion: string;
  billing: Billing;
  /** Both share functions also resolve when the reader closes the share sheet. */
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the reader closes the picker. */
  pickCsvFile: () => Promise<PickedFile | null>;
  DatePicker: ComponentType<DatePickerProps>;
  getInstallId: () => Promise<string>;
  hideSplashScreen: () => Promise<void>;
  /** Applies the reader's override to native views, such as the keyboard and the date picker. */
  setNativeAppearance?: (appearance: Appearance) => void;
  /** Applied over the root stack's options for full screens, which need an opaque `contentStyle`. */
  stackScreenOptions?: NativeStackNavigationOptions;
  /** Applied over the root stack's options for form sheets. */
  sheetScreenOptions?: NativeStackNavigationOptions;
}
