// What Expo's plugins make of app.json.
import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { PHONE_SCHEME } from '@signage/core/accounts/api';
import { Platform } from 'react-native';
import { serverAddress } from '../accounts/serverAddress';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: join(__dirname, '../..') }),
)._internal.modResults;
const attribute = (node, name) => node.$[`android:${name}`];

if (Platform.OS === 'ios') {
  test('opens its links, and explains each permission that it asks for', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(PHONE_SCHEME);
    const reasons = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Signage /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Signage /),
    });
  });

  test('needs no entitlement, so that a free account can sign it', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('allows plain HTTP to the private names that Sign in gives it to', () => {
    const { NSAllowsLocalNetworking, NSExceptionDomains } = ios.infoPlist.NSAppTransportSecurity;
    expect(NSAllowsLocalNetworking).toBe(true);
    expect(
      Object.keys(NSExceptionDomains).map((name) => serverAddress.parse(`tv.${name}`)),
    ).toEqual(['http://tv.lan', 'http://tv.internal', 'http://tv.home.arpa']);
  });
} else {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('opens its links, reaches plain HTTP, and keeps the session out of backups', () => {
    const links = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    expect(links.map((link) => attribute(link, 'scheme'))).toEqual([PHONE_SCHEME]);
    expect(attribute(application, 'usesCleartextTraffic')).toBe('true');
    expect(attribute(application, 'allowBackup')).toBe('false');
  });

  test('gives up the camera, the microphone and drawing over other apps', () => {
    const removed = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(removed.map((node) => attribute(node, 'name').split('.').at(-1)).sort()).toEqual([
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });
}
