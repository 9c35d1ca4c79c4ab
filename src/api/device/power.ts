export { useLowPowerMode } from 'expo-battery';
