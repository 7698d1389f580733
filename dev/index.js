import { Platform } from 'react-native';

import { startInBrowser } from './startInBrowser';
import { startOnPhone } from './startOnPhone';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';

if (Platform.OS === 'web') {
  startInBrowser(apiUrl);
} else {
  startOnPhone(apiUrl);
}
