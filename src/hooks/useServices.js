import { createContext, useContext } from 'react';

/**
 * @typedef {'granted' | 'undetermined' | 'denied'} PermissionStatus `denied` means that only the
 *   system settings can grant the permission.
 * @typedef {{ lat: number, lng: number, accuracy_m: number | null, mock_location: boolean }} Position
 *   The field names are those of the sync payloads.
 * @typedef {{ uri: string, name: string, mimeType: string }} LocalFile
 * @typedef {{ id: string, lat: number, lng: number, label: string, onPress?: () => void,
 *   children: React.ReactNode }} MapMarker `children` draws the marker.
 * @typedef {{ id?: string, title: string, body: string, data?: object,
 *   channel?: 'default' | 'alarm' }} SystemNotification
 * @typedef {() => void} Unsubscribe
 */

/**
 * Everything that the app needs from the phone. `index.js` passes the adapters of `src/device/`.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string, appVersion: string }} config
 * @property {{ getTime: () => number }} clock Epoch milliseconds.
 * @property {{ createUuid: () => string, computeSha256: (text: string) => Promise<string> }} crypto
 *   The digest is lowercase hexadecimal.
 * @property {{
 *   getLanguageTag: () => string,
 *   getTimeZone: () => string,
 *   subscribe: (listener: () => void) => Unsubscribe,
 * }} localization `listener` is called when the system language may have changed.
 * @property {{
 *   getItem: (key: string) => Promise<string | null>,
 *   setItem: (key: string, value: string) => Promise<void>,
 *   deleteItem: (key: string) => Promise<void>,
 * }} secureStore
 * @property {{
 *   readText: (path: string) => Promise<string | null>,
 *   writeText: (path: string, text: string) => Promise<void>,
 *   deleteFile: (path: string) => Promise<void>,
 *   listFileNames: (directoryPath: string) => Promise<string[]>,
 *   getUri: (path: string) => string,
 *   importFile: (sourceUri: string, path: string) => Promise<string>,
 *   createUploadPart: (file: LocalFile) => Promise<unknown>,
 *   downloadFile: (url: string, fileName: string, headers?: object) => Promise<string>,
 *   clearCache: () => Promise<void>,
 * }} files Paths are relative to the document directory, and parent directories are created.
 *   `writeText` is atomic. A missing file or directory is not an error.
 *   `importFile` and `downloadFile` resolve to the new file's URI. Store
 *   paths, not URIs, because iOS moves the document directory when the app is updated.
 *   `clearCache` deletes downloaded, picked and generated files.
 * @property {{
 *   getIsOnline: () => Promise<boolean>,
 *   subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe,
 *   httpAdapter?: import('axios').AxiosAdapter,
 *   createSocket: typeof import('socket.io-client').io,
 * }} network Without `httpAdapter`, axios uses its default adapter.
 * @property {{
 *   getPermission: () => Promise<PermissionStatus>,
 *   requestPermission: () => Promise<PermissionStatus>,
 *   getCurrentPosition: (timeoutMs: number) => Promise<Position | null>,
 *   watchPosition: (listener: (position: Position) => void) => Unsubscribe,
 * }} location `getCurrentPosition` resolves to null on timeout or failure.
 * @property {{
 *   getStatus: () => Promise<'ready' | 'disabled' | 'unsupported'>,
 *   readTagUid: (prompt: string) => Promise<string | null>,
 *   cancelRead: () => Promise<void>,
 *   openSettings: () => Promise<void>,
 * }} nfc `readTagUid` resolves to null when the read is cancelled.
 * @property {{
 *   getPermission: () => Promise<PermissionStatus>,
 *   requestPermission: () => Promise<PermissionStatus>,
 *   QrScannerView: React.ComponentType<{ isTorchOn: boolean, onScan: (value: string) => void,
 *     style?: object }>,
 * }} camera `onScan` fires repeatedly while a code is in view.
 * @property {{
 *   takePhoto: () => Promise<LocalFile | null>,
 *   pickPhotos: (maxCount: number) => Promise<LocalFile[]>,
 * }} photos The results are resized JPEG files in the cache directory.
 * @property {{ pickDocument: (mimeTypes: string[]) => Promise<(LocalFile & { size?: number }) | null> }} documents
 * @property {{
 *   isAvailable: boolean,
 *   MapView: React.ComponentType<{ markers: MapMarker[], center?: { lat: number, lng: number },
 *     isInteractive?: boolean, onPress?: (point: { lat: number, lng: number }) => void,
 *     style?: object }>,
 * }} maps The view fits its markers. It must not be mounted unless `isAvailable` is true.
 * @property {React.ComponentType<{ mode: 'date' | 'time', value: string, minimumValue?: string,
 *   label: string, onConfirm: (value: string) => void, onCancel: () => void }>} DateTimePicker
 *   Open while mounted. Values are wall-clock strings, `2027-01-11` or `22:00`, with no time zone.
 * @property {{
 *   getPermission: () => Promise<PermissionStatus>,
 *   requestPermission: (channelNames: { default: string, alarm: string }) => Promise<PermissionStatus>,
 *   getDeviceToken: () => Promise<string | null>,
 *   show: (notification: SystemNotification) => Promise<void>,
 *   schedule: (notification: SystemNotification, time: number) => Promise<void>,
 *   cancel: (id: string) => Promise<void>,
 *   clearAll: () => Promise<void>,
 *   subscribeToTaps: (listener: (data: object) => void) => Unsubscribe,
 * }} notifications `subscribeToTaps` also reports the tap that launched the app.
 * @property {(apiClient: import('axios').AxiosInstance) => { register: (token: string) => Promise<void> }} createPushGateway
 * @property {{ vibrate: (kind: 'tap' | 'success' | 'warning' | 'error') => void }} haptics
 * @property {{ start: () => void, stop: () => void }} siren Loops the alarm sound and vibration.
 * @property {{ activate: (tag: string) => void, deactivate: (tag: string) => void }} keepAwake
 * @property {{
 *   printHtml: (html: string) => Promise<void>,
 *   createPdf: (html: string) => Promise<string>,
 * }} printing `createPdf` resolves to the file's URI.
 * @property {{ shareFile: (file: LocalFile) => Promise<void> }} sharing
 * @property {{
 *   openBrowser: (url: string) => Promise<void>,
 *   openSettings: () => Promise<void>,
 *   callPhoneNumber: (phoneNumber: string) => Promise<void>,
 *   getInitialUrl: () => Promise<string | null>,
 *   subscribeToUrls: (listener: (url: string) => void) => Unsubscribe,
 * }} linking
 * @property {{ hide: () => void }} splashScreen
 * @property {{ recordError: (error: Error) => void }} crashReporter
 * @property {{ getEntitlements: () => Promise<{ plan: string, features: string[] }> }} billing
 */

/** @type {React.Context<Services>} */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
