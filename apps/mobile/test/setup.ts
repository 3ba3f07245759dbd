// Registers the Jest setups that expo-router and react-native-gesture-handler publish.
import 'expo-router/testing-library';

// The import above also replaces Reanimated with a mock that lacks functions which @gorhom/bottom-sheet calls.
jest.dontMock('react-native-reanimated');

// The library's own published Jest setup.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
