import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { HealthSource } from './healthSource';
import type { Locale } from './locale';
import type { ScreenTimeSource } from './screenTime';
import type { Clock, DateRange, LocalDate } from './time';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file when it is missing. */
  open(): Promise<Database>;
  /** Deletes the closed file with its write-ahead log. A missing file is not an error. */
  remove(): Promise<void>;
}

/** The part of async-storage that the app uses. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A modal picker. It is mounted to open it, and unmounted after either callback. */
export interface DatePickerProps {
  title: string;
  date: LocalDate;
  allowedRange: DateRange;
  onConfirm: (date: LocalDate) => void;
  onCancel: () => void;
}

/** The system-rendered report. It has no intrinsic size, and is transparent until it has loaded. */
export interface ScreenTimeReportProps {
  range: DateRange;
  style: StyleProp<ViewStyle>;
}

export interface ServiceDependencies {
  healthSource: HealthSource;
  /** Null in a build without the Screen Time module. */
  screenTimeSource: ScreenTimeSource | null;
  databaseFile: DatabaseFile;
  settingsStorage: SettingsStorage;
  clock: Clock;
  getLocale(): Locale;
}

export interface AppDependencies extends ServiceDependencies {
  appVersion: string;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null exactly when `screenTimeSource` is. */
  ScreenTimeReport: ComponentType<ScreenTimeReportProps> | null;
  openSystemSettings(): Promise<void>;
}
