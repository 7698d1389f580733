import { useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Chip, PANEL_COLORS, Row } from './controls';

const VISIBLE_DURATION_MS = 5000;

/** Browsers refuse to navigate to a data URI, but open the same bytes as a blob. */
async function openUri(uri) {
  const needsBlobUrl = Platform.OS === 'web' && uri.startsWith('data:');
  await Linking.openURL(needsBlobUrl ? URL.createObjectURL(await (await fetch(uri)).blob()) : uri);
}

/** Maps each list of the simulator state to the banner that announces a new item. */
const BANNER_BUILDERS = {
  notifications: ({ id, title, body }, simulator) => ({
    title,
    detail: body,
    onOpen: () => simulator.tapNotification(id),
  }),
  openedUrls: (url) => ({ title: 'The app opened the browser', onOpen: () => openUri(url) }),
  sharedFiles: ({ name, uri }) => ({
    title: 'The app shared a file',
    detail: name,
    onOpen: () => openUri(uri),
  }),
  printedDocuments: (html) => ({
    title: 'The app printed a document',
    onOpen: () => openUri(`data:text/html;charset=utf-8,${encodeURIComponent(html)}`),
  }),
  calledPhoneNumbers: (phoneNumber) => ({ title: 'The app placed a call', detail: phoneNumber }),
  openedSettings: () => ({
    title: 'The app opened the system settings',
    detail: "Change them in the simulator's Phone tab.",
  }),
};

/** Shows what a phone's own interface would: notifications, the share sheet, a call. */
export function SystemBanner({ simulator }) {
  const [banner, setBanner] = useState(null);

  useEffect(() => {
    const unsubscribes = Object.entries(BANNER_BUILDERS).map(([key, buildBanner]) => {
      let itemCount = simulator.getState()[key].length;
      return simulator.subscribeToKey(key, (items) => {
        if (items.length > itemCount) setBanner(buildBanner(items.at(-1), simulator));
        itemCount = items.length;
      });
    });
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [simulator]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setBanner(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [banner]);

  function handleOpen() {
    banner.onOpen();
    setBanner(null);
  }

  if (!banner) return null;
  return (
    <View style={styles.banner}>
      <Row title={banner.title} detail={banner.detail}>
        {banner.onOpen ? <Chip label="Open" onPress={handleOpen} /> : null}
        <Chip label="Hide" onPress={() => setBanner(null)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 8 : 56,
    right: 8,
    left: 8,
    padding: 12,
    borderRadius: 16,
    backgroundColor: PANEL_COLORS.background,
  },
});
