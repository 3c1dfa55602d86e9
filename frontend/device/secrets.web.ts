export { default as secrets } from '@react-native-async-storage/async-storage';
