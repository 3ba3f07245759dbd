import * as Audio from 'expo-audio';
import { Vibration } from 'react-native';
import sosSound from '../../assets/sounds/sos.wav';
import { createAudioSiren } from './audio-siren';

export const siren = createAudioSiren({ audio: Audio, vibration: Vibration, sound: sosSound });
