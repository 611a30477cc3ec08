export { CameraView as LiveCamera } from 'expo-camera';
