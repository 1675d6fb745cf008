import { Dimensions } from 'react-native';

// React Native's mock reports 200% text in a 750-point window, which selects the large-text layouts.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE, screen: PHONE });
