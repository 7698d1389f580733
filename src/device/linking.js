import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const linking = {
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
  openSettings: () => Linking.openSettings(),
  callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
