import * as Audio from 'expo-audio';
import { Vibration } from 'react-native';
import sirenSound from '../../assets/sounds/siren.wav';
import { createAudioSiren } from './audio-siren';

export const siren = createAudioSiren({ audio: Audio, vibration: Vibration, sound: sirenSound });
