import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Family Safety Tracker',
  slug: 'family-safety-tracker',
  scheme: 'familysafety',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
