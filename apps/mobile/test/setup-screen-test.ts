// Jest runs `afterEach` hooks in order of registration, and this one has to precede Testing Library's cleanup.
import './accessibility-hook';
import 'react-native-gesture-handler/jestSetup';
// Imported later, it would load a second copy of Reanimated through the mock that expo-router registers.
import 'react-native-gesture-handler';
import 'expo-router/testing-library';

// That mock lacks functions which @gorhom/bottom-sheet calls.
jest.dontMock('react-native-reanimated');

// The library's own published Jest setup.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// React captures a stack trace for every element. Jest raises the limit from Node's 10 frames to 100.
Error.stackTraceLimit = 10;

// React keeps the preset's `performance`, whose `now` records every call and ignores the fake clock. In real time,
// React would also renew its allowance of 10,000 stack traces every second.
performance.now = () => Date.now();
